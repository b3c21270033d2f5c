import {
  connectSqlite,
  deviceFiles,
  setPlatform,
  sqliteProxy,
} from '../../support/nativeModules';

import {SCHEMA_VERSION} from 'data/sqlite/schema';
import {DamagedDatabaseError, NewerDatabaseError} from 'repositories/errors';
import {createStorage} from 'services/device/storage';

import {openMemoryDatabase} from '../../../dev/node/memoryDatabase';
import {TEST_SEASON} from '../../support/matches';

const DAMAGED_BYTES = Buffer.alloc(4096, 'damaged');

async function connectDatabase(fileBytes) {
  const database = await openMemoryDatabase(fileBytes);
  connectSqlite(database);
  return database;
}

test.each([
  ['ios', '/Library'],
  ['android', '/databases/'],
])('on %s the database is in %s', async (platform, location) => {
  setPlatform(platform);
  await connectDatabase();

  await createStorage().openRepository();

  expect(sqliteProxy.open).toHaveBeenCalledWith({
    name: 'rallybook.sqlite',
    location,
  });
});

test('stores and reads a season through op-sqlite', async () => {
  await connectDatabase();
  const repository = await createStorage().openRepository();

  await repository.saveSeason(TEST_SEASON);

  expect(await repository.listSeasons()).toMatchObject([TEST_SEASON]);
});

test('accepts a write with no statements', async () => {
  await connectDatabase();
  const repository = await createStorage().openRepository();

  await expect(repository.savePlayers([])).resolves.toBeUndefined();
});

test.each([
  ['synchronous', 'EXTRA', 3],
  ['temp_store', 'MEMORY', 2],
])('sets %s to %s', async (pragma, _valueName, expected) => {
  const database = await connectDatabase();

  await createStorage().openRepository();

  const {rows} = await database.execute(`PRAGMA ${pragma}`);
  expect(rows).toEqual([{[pragma]: expected}]);
});

test('rejects a damaged file and starts no transaction', async () => {
  const database = await connectDatabase(Uint8Array.from(DAMAGED_BYTES));
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await expect(createStorage().openRepository()).rejects.toThrow(
    DamagedDatabaseError,
  );

  expect(executeBatch).not.toHaveBeenCalled();
});

test('rejects a newer file and leaves its bytes unchanged', async () => {
  const database = await connectDatabase();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const originalBytes = database.exportBytes();

  await expect(createStorage().openRepository()).rejects.toThrow(
    NewerDatabaseError,
  );

  expect(database.exportBytes()).toEqual(originalBytes);
});

test('retries a failed open on the same connection', async () => {
  const database = await connectDatabase();
  jest
    .spyOn(database, 'executeBatch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const storage = createStorage();
  await expect(storage.openRepository()).rejects.toThrow('disk is full');

  const repository = await storage.openRepository();

  expect(await repository.listSeasons()).toEqual([]);
  expect(sqliteProxy.open).toHaveBeenCalledTimes(1);
});

test('copies the database file without opening it', async () => {
  deviceFiles.set('/Library/rallybook.sqlite', DAMAGED_BYTES);

  await createStorage().copyDatabaseFile();

  expect(Object.fromEntries(deviceFiles)).toEqual({
    '/Library/rallybook.sqlite': DAMAGED_BYTES,
    '/cache/files/rallybook.sqlite': DAMAGED_BYTES,
  });
  expect(sqliteProxy.open).not.toHaveBeenCalled();
});
