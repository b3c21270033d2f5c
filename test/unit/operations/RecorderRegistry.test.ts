import {deleteMatch} from 'operations/matches';
import {deleteSeason} from 'operations/seasons';

import {
  addMatch,
  createSeasonDevice,
  recordEvents,
} from '../../support/devices';
import {playEvents, TEST_SEASON} from '../../support/matches';

let device;
let recorders;
let matchId;
let otherMatchId;

beforeEach(async () => {
  device = await createSeasonDevice();
  recorders = device.recorders;
  matchId = await addMatch(device);
  otherMatchId = await addMatch(device);
});

test('concurrent opens of a match share one recorder', async () => {
  const [first, second] = await Promise.all([
    recorders.openRecorder(matchId),
    recorders.openRecorder(matchId),
  ]);

  expect(first).toBe(second);
});

test('opening another match releases an unused recorder', async () => {
  await recordEvents(device, matchId, '5 ace');

  await recorders.openRecorder(otherMatchId);

  expect(recorders.findRecorder(matchId)).toBeUndefined();
});

test('keeps a recorder that has subscribers', async () => {
  const recorder = await recorders.openRecorder(matchId);
  recorder.subscribe(() => {});

  await recorders.openRecorder(otherMatchId);

  expect(recorders.findRecorder(matchId)).toBe(recorder);
});

test('keeps a recorder that has unsaved actions', async () => {
  device.database.injectFaults(() => 'rollback');
  const recorder = await recordEvents(device, matchId, '5 ace');

  await recorders.openRecorder(otherMatchId);

  expect(recorders.findRecorder(matchId)).toBe(recorder);
});

test('a late action does not bring back a deleted match', async () => {
  const recorder = await recorders.openRecorder(matchId);
  await deleteMatch(device, matchId);

  playEvents(recorder, '5 ace');
  await device.writeQueue.flush();

  expect(await device.repository.listMatches(TEST_SEASON.id)).toMatchObject([
    {id: otherMatchId},
  ]);
});

test('a late action in a deleted season does not block the write queue', async () => {
  const recorder = await recorders.openRecorder(matchId);
  await deleteSeason(device, TEST_SEASON.id);

  playEvents(recorder, '5 ace');
  await device.writeQueue.flush();

  expect(device.writeQueue.isEmpty()).toBe(true);
});
