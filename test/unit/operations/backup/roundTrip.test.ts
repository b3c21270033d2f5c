import fc from 'fast-check';

import {MAX_BACKUP_BYTES} from 'configuration/backup';
import {storeMatchState} from 'operations/matches';
import {loadSeasonRoster} from 'operations/roster';
import {foldMatch} from 'rules/foldMatch';
import {analyzeMatch} from 'stats/analyzeMatch';
import {buildSeasonReport} from 'stats/report';

import {createRandom} from '../../../../dev/sample/random';
import {addFinalMatches} from '../../../../dev/sample/sampleSeason';
import {
  addMatch,
  createBackupText,
  createEmptyDevice,
  createSeasonDevice,
  dumpDatabase,
  recordEvents,
  restoreText,
  transferSeason,
} from '../../../support/devices';
import {DISK_FULL_MESSAGE} from '../../../support/faultyDatabase';
import {
  getPlayerId,
  getScore,
  TEST_PLAYERS,
  TEST_SEASON,
} from '../../../support/matches';
import {
  playRandomMatch,
  PROPERTY_OPTIONS,
  walkArbitrary,
} from '../../../support/randomActions';

async function loadReport(device) {
  const matches = [];
  for (const {id} of await device.repository.listMatches(TEST_SEASON.id)) {
    matches.push(
      analyzeMatch(foldMatch(await device.repository.loadMatchLog(id))),
    );
  }
  return buildSeasonReport(
    await loadSeasonRoster(device, TEST_SEASON.id),
    matches,
  );
}

let source;
let target;

beforeEach(async () => {
  source = await createSeasonDevice();
  target = await createEmptyDevice();
});

test('a restored random match gives the report of the original', async () => {
  await fc.assert(
    fc.asyncProperty(walkArbitrary, async walk => {
      const state = playRandomMatch(walk).getState();
      const walkSource = await createSeasonDevice();
      const walkTarget = await createEmptyDevice();
      await storeMatchState(walkSource, state);

      await transferSeason(walkSource, walkTarget);

      expect(await loadReport(walkTarget)).toEqual(
        buildSeasonReport(await loadSeasonRoster(walkSource, TEST_SEASON.id), [
          analyzeMatch(state),
        ]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  "Zoë O'Neil, Jr.",
  'A&M; 16 "Black"',
  '=1+1',
  '</script>',
  '田中',
  'Line\nbreak\u2028 🏐 \\u0041 %{count}',
])('keeps the name %j', async name => {
  await source.repository.saveSeason({...TEST_SEASON, name, teamName: name});
  await source.repository.savePlayers([{...TEST_PLAYERS[0], name}]);
  await addMatch(source, {opponent: name, tournament: name});

  await transferSeason(source, target);

  const {season, players, matches} = await loadReport(target);
  expect(season).toMatchObject({name, teamName: name});
  expect(players).toContainEqual({...TEST_PLAYERS[0], name});
  expect(matches[0].state.log.match).toMatchObject({
    opponent: name,
    tournament: name,
  });
});

test('a live match continues on another device from its open rally', async () => {
  const matchId = await addMatch(source);
  await recordEvents(source, matchId, '5 ace', '5 opp 7 5 12');

  await restoreText(target, await createBackupText(source, {matchId}));

  expect(getScore(await recordEvents(target, matchId, 'kill'))).toEqual([2, 0]);
});

test('a match backup holds no other match', async () => {
  const matchId = await addMatch(source);
  await addMatch(source, {opponent: 'Westview'});

  await restoreText(target, await createBackupText(source, {matchId}));

  expect(await target.repository.listMatches(TEST_SEASON.id)).toMatchObject([
    {id: matchId},
  ]);
});

test('restoring twice changes no row', async () => {
  await recordEvents(source, await addMatch(source), '5 ace');
  const text = await createBackupText(source);
  await restoreText(target, text);
  const rows = await dumpDatabase(target);

  await restoreText(target, text);

  expect(await dumpDatabase(target)).toEqual(rows);
});

test('a restore is one transaction', async () => {
  await addMatch(source);
  await addMatch(source);
  const getFault = jest.fn(() => null);
  target.database.injectFaults(getFault);

  await transferSeason(source, target);

  expect(getFault).toHaveBeenCalledTimes(1);
});

test('a failed restore changes no row', async () => {
  await addMatch(source);
  const rows = await dumpDatabase(target);
  target.database.injectFaults(() => 'rollback');

  await expect(transferSeason(source, target)).rejects.toThrow(
    DISK_FULL_MESSAGE,
  );

  expect(await dumpDatabase(target)).toEqual(rows);
});

test('a backup holds actions that the database could not store', async () => {
  const matchId = await addMatch(source);
  source.database.injectFaults(() => 'rollback');
  const recorder = await recordEvents(source, matchId, '5 ace');

  await transferSeason(source, target);

  expect(await target.repository.loadMatchLog(matchId)).toEqual(
    recorder.getState().log,
  );
});

test('restores a match that names a deleted player', async () => {
  const matchId = await addMatch(source);
  await source.repository.deletePlayer(getPlayerId(12));

  await transferSeason(source, target);

  expect(await target.repository.loadMatchLog(matchId)).toEqual(
    await source.repository.loadMatchLog(matchId),
  );
});

test('a season of 300 realistic matches takes under half of the size limit', async () => {
  const sampleCount = 6;
  const simulation = {
    players: TEST_PLAYERS,
    environment: source,
    random: createRandom(1),
  };
  await addFinalMatches(source, TEST_SEASON, simulation, sampleCount);

  const text = await createBackupText(source);

  expect((text.length / sampleCount) * 300).toBeLessThan(MAX_BACKUP_BYTES / 2);
});

test('refuses to write a backup that a restore would refuse for its size', async () => {
  await addMatch(source, {tournament: 'x'.repeat(MAX_BACKUP_BYTES)});

  await expect(createBackupText(source)).rejects.toThrow(
    'larger than the 50 MB limit',
  );
});
