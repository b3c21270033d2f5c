import {deleteMatch} from 'operations/matches';

import {
  addMatch,
  createBackupText,
  createEmptyDevice,
  createSeasonDevice,
  previewText,
  recordEvents,
  restoreText,
  transferSeason,
} from '../../../support/devices';
import {getScore, TEST_SEASON} from '../../../support/matches';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let first;
let second;
let matchId;
let initialText;

beforeEach(async () => {
  first = await createSeasonDevice();
  second = await createEmptyDevice();
  matchId = await addMatch(first);
  await recordEvents(first, matchId, '5 ace');
  initialText = await createBackupText(first);
  await restoreText(second, initialText);
});

async function loadScore(device) {
  const matches = await device.repository.listMatches(TEST_SEASON.id);
  const [{us, them}] = matches.find(({id}) => id === matchId).setScores;
  return [us, them];
}

async function getRelation(device, text) {
  return (await previewText(device, text)).matches[0].relation;
}

test('a match that was continued elsewhere updates the first device', async () => {
  await recordEvents(second, matchId, '5 ace');

  await transferSeason(second, first);

  expect(await loadScore(first)).toEqual([2, 0]);
});

test('a match can move back and forth repeatedly', async () => {
  for (const [source, target] of [
    [second, first],
    [first, second],
    [second, first],
  ]) {
    await recordEvents(source, matchId, '5 ace');
    await transferSeason(source, target);
  }

  expect(await loadScore(first)).toEqual([4, 0]);
});

test('a copy is identical although the stored log has an unknown field', async () => {
  await first.database.execute(
    "UPDATE events SET payload = json_set(payload, '$.unknownField', 1)",
  );

  expect(await getRelation(first, initialText)).toBe('identical');
});

test('a continuation is newer although its device clock is a year behind', async () => {
  second.clock.advanceTime(-YEAR_MS);
  await recordEvents(second, matchId, '5 ace');

  expect(await getRelation(first, await createBackupText(second))).toBe(
    'newer',
  );
});

test('a stale copy is older although its device clock is a year ahead', async () => {
  await recordEvents(first, matchId, '5 ace');
  second.clock.advanceTime(YEAR_MS);

  expect(await getRelation(first, await createBackupText(second))).toBe(
    'older',
  );
});

test('a copy that an undo shortened is newer', async () => {
  (await second.recorders.openRecorder(matchId)).undo();

  expect(await getRelation(first, await createBackupText(second))).toBe(
    'newer',
  );
});

test('an older copy does not replace newer work', async () => {
  await recordEvents(first, matchId, '5 ace');

  await restoreText(first, initialText);

  expect(await loadScore(first)).toEqual([2, 0]);
});

test('an older copy replaces newer work when the user chooses it', async () => {
  await recordEvents(first, matchId, '5 ace');

  await restoreText(first, initialText, {useBackup: {[matchId]: true}});

  expect(await loadScore(first)).toEqual([1, 0]);
});

describe('a match that was continued on both devices', () => {
  beforeEach(async () => {
    await recordEvents(first, matchId, '5 serve-error');
    await recordEvents(second, matchId, '5 ace', '5 ace');
  });

  test('keeps the stored copy by default', async () => {
    await transferSeason(second, first);

    expect(await loadScore(first)).toEqual([1, 1]);
  });

  test('takes the backup when the user chooses it', async () => {
    await transferSeason(second, first, {useBackup: {[matchId]: true}});

    expect(await loadScore(first)).toEqual([3, 0]);
  });

  test('is still a conflict on the second device after the first kept its copy', async () => {
    await transferSeason(second, first);

    expect(await getRelation(second, await createBackupText(first))).toBe(
      'diverged',
    );
  });
});

test('a restore leaves matches that the backup lacks', async () => {
  await addMatch(first, {opponent: 'Westview'});

  await restoreText(first, initialText);

  expect(await first.repository.listMatches(TEST_SEASON.id)).toHaveLength(2);
});

test('a restore brings back a deleted match', async () => {
  await deleteMatch(first, matchId);

  await restoreText(first, initialText);

  expect(await loadScore(first)).toEqual([1, 0]);
});

test('a chosen backup repairs an unreadable match', async () => {
  await first.database.execute("UPDATE events SET payload = '{'");

  await restoreText(first, initialText, {useBackup: {[matchId]: true}});

  expect(getScore(await first.recorders.openRecorder(matchId))).toEqual([1, 0]);
});
