import type {Repository} from 'repositories';

import type {ActionEnvironment} from './actions/types';
import {RecorderRegistry} from './RecorderRegistry';
import {WriteQueue} from './WriteQueue';

/** What operations work with. The app creates one at launch. */
export interface Runtime extends ActionEnvironment {
  repository: Repository;
  writeQueue: WriteQueue;
  recorders: RecorderRegistry;
}

export function createRuntime(
  repository: Repository,
  {clock, ids}: ActionEnvironment,
): Runtime {
  const writeQueue = new WriteQueue();
  return {
    repository,
    clock,
    ids,
    writeQueue,
    recorders: new RecorderRegistry(repository, writeQueue, {clock, ids}),
  };
}
