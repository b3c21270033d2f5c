import type {MatchChange, Repository} from 'repositories';

import type {ChangeCause, ChangeListener} from './MatchRecorder';
import type {WriteQueue} from './WriteQueue';

function storeChange(
  repository: Repository,
  change: MatchChange,
  cause: ChangeCause,
): Promise<void> {
  if (cause === 'undo') {
    return repository.undoLast(change);
  }
  return cause === 'recordTouch' || cause === 'recordOutcome'
    ? repository.saveRally(change)
    : repository.saveMatch(change);
}

/**
 * Queues a write for each change of one match. A write stores the newest state, so
 * however slow the disk is, the changes that waited behind a write all land in the next one.
 */
export function createMatchWriter(
  repository: Repository,
  writeQueue: WriteQueue,
): ChangeListener {
  let unsaved: {change: MatchChange; cause: ChangeCause} | null = null;

  async function writeUnsavedChange(): Promise<void> {
    if (unsaved === null) {
      return;
    }
    const written = unsaved;
    unsaved = null;
    try {
      await storeChange(repository, written.change, written.cause);
    } catch (error) {
      // The failed write may still have committed, so the retry replaces the whole match.
      const {change, cause} = unsaved ?? written;
      unsaved = {change: {...change, previous: null}, cause};
      throw error;
    }
  }

  return (change, cause) => {
    const {previous} = unsaved?.change ?? change;
    unsaved = {change: {...change, previous}, cause};
    writeQueue.enqueue(writeUnsavedChange);
  };
}
