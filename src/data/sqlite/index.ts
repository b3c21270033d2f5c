import type {Repository} from 'repositories';

import {createBackupRepository} from './backups';
import {detectCorruption} from './corruption';
import type {SqlDatabase} from './database';
import {createMatchRepository} from './matches';
import {createPlayerRepository} from './players';
import {migrateDatabase} from './schema';
import {createSeasonRepository} from './seasons';
import {createSettingRepository} from './settings';

export async function openSqlRepository(
  connection: SqlDatabase,
): Promise<Repository> {
  const database = detectCorruption(connection);
  await database.execute('PRAGMA foreign_keys = ON');
  await migrateDatabase(database);
  return {
    ...createSeasonRepository(database),
    ...createPlayerRepository(database),
    ...createMatchRepository(database),
    ...createSettingRepository(database),
    ...createBackupRepository(database),
  };
}
