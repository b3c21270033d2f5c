import {openSqlRepository} from 'data/sqlite';
import {SCHEMA_VERSION} from 'data/sqlite/schema';
import {createBackup} from 'operations/backup/createBackup';
import {
  DamagedDatabaseError,
  NewerDatabaseError,
  UnreadableMatchError,
} from 'repositories/errors';

import {openMemoryDatabase} from '../../../dev/node/memoryDatabase';
import {
  addFinalMatch,
  createBackupText,
  createEmptyDevice,
  createSeasonDevice,
  transferSeason,
} from '../../support/devices';
import {TEST_PLAYERS, TEST_SEASON} from '../../support/matches';
import {readFixture} from '../../support/storageFixtures';

const USER_VERSION_OFFSET = 60;
const PAGE_SIZE = 4096;

const readDatabaseBytes = () =>
  new Uint8Array(readFixture('v1/database.sqlite'));

function setUserVersion(bytes, version) {
  new DataView(bytes.buffer).setInt32(USER_VERSION_OFFSET, version);
  return bytes;
}

async function corruptTable(table) {
  const database = await openMemoryDatabase(readDatabaseBytes());
  const {rows} = await database.execute(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [table],
  );
  const pageEnd = rows[0].rootpage * PAGE_SIZE;
  return readDatabaseBytes().fill(0xff, pageEnd - PAGE_SIZE, pageEnd);
}

test.each([
  ['a garbled header', bytes => bytes.fill(0x41, 0, 100), DamagedDatabaseError],
  [
    'a garbled schema',
    bytes => bytes.fill(0x41, 100, PAGE_SIZE),
    DamagedDatabaseError,
  ],
  [
    'its end cut off',
    bytes => bytes.slice(0, 3 * PAGE_SIZE),
    DamagedDatabaseError,
  ],
  [
    'tables but no version',
    bytes => setUserVersion(bytes, 0),
    DamagedDatabaseError,
  ],
  [
    'a newer version',
    bytes => setUserVersion(bytes, SCHEMA_VERSION + 1),
    NewerDatabaseError,
  ],
])(
  'a file with %s is refused without a write',
  async (_name, changeBytes, errorClass) => {
    const database = await openMemoryDatabase(changeBytes(readDatabaseBytes()));
    const executeBatch = jest.spyOn(database, 'executeBatch');

    await expect(openSqlRepository(database)).rejects.toThrow(errorClass);

    expect(executeBatch).not.toHaveBeenCalled();
  },
);

test('a corrupt page is reported by the first read that meets it', async () => {
  const {repository} = await createEmptyDevice(await corruptTable('players'));

  await expect(repository.listPlayers(TEST_SEASON.id)).rejects.toThrow(
    DamagedDatabaseError,
  );
});

test('a corrupt page of events makes its match unreadable', async () => {
  const {repository} = await createEmptyDevice(await corruptTable('events'));
  const {id} = await repository.findLiveMatch();

  await expect(repository.loadMatchLog(id)).rejects.toThrow(
    UnreadableMatchError,
  );
});

describe('corrupt rows', () => {
  let device;
  let matchId;

  beforeEach(async () => {
    device = await createSeasonDevice();
    await addFinalMatch(device, {opponent: 'Westview', date: '2026-09-01'});
    matchId = await addFinalMatch(device, {date: '2026-09-08'});
  });

  const listOpponents = async ({repository}) =>
    (await repository.listMatches(TEST_SEASON.id)).map(
      ({opponent}) => opponent,
    );

  describe.each([
    "UPDATE matches SET details = '{' WHERE id = ?",
    "UPDATE matches SET details = 'null' WHERE id = ?",
    "UPDATE matches SET details = x'00ff', date = 'x' WHERE id = ?",
    "UPDATE matches SET details = json_set(details, '$.date', 'soon') WHERE id = ?",
    "UPDATE sets SET details = '[1]' WHERE match_id = ?",
    "UPDATE sets SET details = json_remove(details, '$.lineup[0]') WHERE match_id = ?",
    "UPDATE events SET payload = '{' WHERE match_id = ?",
    "UPDATE events SET payload = json_set(payload, '$.pointTo', 'nobody') WHERE match_id = ?",
    'DELETE FROM events WHERE seq = 0 AND match_id = ?',
  ])('after %s', sql => {
    beforeEach(() => device.database.execute(sql, [matchId]));

    test('loading the match fails with its name', async () => {
      await expect(
        device.repository.loadMatchLog(matchId),
      ).rejects.toMatchObject({match: {opponent: 'Eastside'}});
    });

    test('the season lists both matches', async () => {
      expect(await listOpponents(device)).toEqual(['Eastside', 'Westview']);
    });

    test('a backup names the match and holds the other', async () => {
      expect(
        await createBackup(device, {seasonId: TEST_SEASON.id}),
      ).toMatchObject({
        manifest: {matches: [{opponent: 'Westview'}]},
        unreadableMatches: [{opponent: 'Eastside'}],
      });
    });

    test('the match can be deleted', async () => {
      await device.repository.deleteMatch(matchId);

      expect(await listOpponents(device)).toEqual(['Westview']);
    });
  });

  test.each([
    "scores = '{'",
    'scores = \'{"setScores": 3}\'',
    "status = 'over'",
  ])('a summary with %s is derived from the log', async assignment => {
    const expected = await device.repository.listMatches(TEST_SEASON.id);

    await device.database.execute(`UPDATE matches SET ${assignment}`);

    expect(await device.repository.listMatches(TEST_SEASON.id)).toEqual(
      expected,
    );
  });

  test('corrupt version ids do not keep a match out of a backup', async () => {
    await device.database.execute(
      "UPDATE matches SET version_ids = '{', is_changed = 0",
    );
    const target = await createEmptyDevice();

    await transferSeason(device, target);

    expect(await listOpponents(target)).toEqual(['Eastside', 'Westview']);
  });

  test('a database that can only be read can still be backed up', async () => {
    jest
      .spyOn(device.database, 'executeBatch')
      .mockRejectedValue(new Error('database disk image is malformed'));
    const target = await createEmptyDevice();

    await transferSeason(device, target);

    expect(await listOpponents(target)).toEqual(['Eastside', 'Westview']);
  });

  test('corrupt positions do not hide the roster', async () => {
    await device.database.execute("UPDATE players SET positions = '{'");

    expect(await device.repository.listPlayers(TEST_SEASON.id)).toHaveLength(
      TEST_PLAYERS.length,
    );
  });

  test('a corrupt season is not written into a backup that could not be restored', async () => {
    await device.database.execute("UPDATE seasons SET rule_preset_id = 'x'");

    await expect(createBackupText(device)).rejects.toThrow(
      DamagedDatabaseError,
    );
  });
});
