import {shareBackup} from 'operations/backup/shareBackup';

import {
  addFinalMatch,
  addMatch,
  createEmptyDevice,
  createSeasonDevice,
  transferSeason,
} from '../../../support/devices';
import {TEST_SEASON} from '../../../support/matches';

let device;
let matchId;

beforeEach(async () => {
  device = await createSeasonDevice();
  matchId = await addFinalMatch(device);
});

const shareSeason = (shareFile = async () => 'shared', scope = {}) =>
  shareBackup(
    device,
    {fileCache: {writeTextFile: async file => file}, fileSender: {shareFile}},
    {seasonId: TEST_SEASON.id, ...scope},
  );

const listIdsWithoutBackup = async ({repository}) =>
  (await repository.listMatchesWithoutBackup()).map(({id}) => id);

async function renameOpponent(opponent) {
  const recorder = await device.recorders.openRecorder(matchId);
  recorder.dispatch({type: 'updateMatch', changes: {opponent}});
  await device.writeQueue.flush();
}

test('only final matches need a backup', async () => {
  await addMatch(device);

  expect(await listIdsWithoutBackup(device)).toEqual([matchId]);
});

test('a shared file backs its matches up', async () => {
  await shareSeason();

  expect(await listIdsWithoutBackup(device)).toEqual([]);
});

test('a canceled share is not a backup', async () => {
  await shareSeason(async () => 'canceled');

  expect(await listIdsWithoutBackup(device)).toEqual([matchId]);
});

test('a match backup does not cover the rest of the season', async () => {
  const otherMatchId = await addFinalMatch(device);

  await shareSeason(undefined, {matchId});

  expect(await listIdsWithoutBackup(device)).toEqual([otherMatchId]);
});

test('an edit makes a backup out of date', async () => {
  await shareSeason();

  await renameOpponent('Westview');

  expect(await listIdsWithoutBackup(device)).toEqual([matchId]);
});

test('an edit while the share sheet is open is not covered', async () => {
  await shareSeason(async () => {
    await renameOpponent('Westview');
    return 'shared';
  });

  expect(await listIdsWithoutBackup(device)).toEqual([matchId]);
});

test('a restored match needs no backup', async () => {
  const target = await createEmptyDevice();

  await transferSeason(device, target);

  expect(await listIdsWithoutBackup(target)).toEqual([]);
});

test('a match backup is named after its opponent and date', async () => {
  await renameOpponent('A/B: 16 "Black" #1');

  const {fileName} = await shareSeason(undefined, {matchId});

  expect(fileName).toBe('Rallybook-backup-A-B-16-Black-1-2026-09-01.jsonl');
});
