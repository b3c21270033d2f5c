import {openSqlRepository} from 'data/sqlite';
import {storeMatchState} from 'operations/matches';
import {createRuntime} from 'operations/runtime';

import {openMemoryDatabase} from '../../dev/node/memoryDatabase';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {TEST_PLAYERS, TEST_SEASON} from './matches';

/** The app's SQL repository on an in-memory database. */
export async function createMemoryRepository(database = undefined) {
  return openSqlRepository(database ?? (await openMemoryDatabase()));
}

/** A runtime whose database holds the test season, its roster and each recorder's match. */
export async function createSeededRuntime({
  recorders = [],
  players = TEST_PLAYERS,
  database = undefined,
} = {}) {
  const runtime = createRuntime(
    await createMemoryRepository(database),
    createSimulatedEnvironment('runtime'),
  );
  await runtime.repository.saveSeason(TEST_SEASON);
  await runtime.repository.savePlayers(players);
  for (const recorder of recorders) {
    await storeMatchState(runtime, recorder.getState());
  }
  return runtime;
}
