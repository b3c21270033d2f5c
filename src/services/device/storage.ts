import {copyFile} from '@dr.pogodin/react-native-fs';
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import {openSqlRepository} from 'data/sqlite';
import type {SqlDatabase} from 'data/sqlite/database';
import type {Storage} from 'services/storage';

import {createCachedFile} from './fileCache';

const DATABASE_FILE_NAME = 'rallybook.sqlite';

function openDatabase(directory: string): SqlDatabase {
  const connection = open({name: DATABASE_FILE_NAME, location: directory});
  return {
    execute: connection.execute,
    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await connection.executeBatch(statements);
      }
    },
  };
}

/**
 * The database keeps SQLite's rollback journal. Under WAL, a copy of the main file would lack
 * recent commits, and a checkpoint could write to a damaged or newer file.
 */
export function createStorage(): Storage {
  const directory: string =
    Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH;
  let database: SqlDatabase | undefined;
  return {
    async openRepository() {
      database ??= openDatabase(directory);
      // Large transactions spill to temporary files, and Android has none of SQLite's default temporary directories.
      await database.execute('PRAGMA temp_store = MEMORY');
      const repository = await openSqlRepository(database);
      // EXTRA also syncs the journal's deletion, so a power loss cannot roll back the last commit.
      await database.execute('PRAGMA synchronous = EXTRA');
      return repository;
    },
    copyDatabaseFile: () =>
      createCachedFile(
        {fileName: DATABASE_FILE_NAME, mimeType: 'application/vnd.sqlite3'},
        path => copyFile(`${directory}/${DATABASE_FILE_NAME}`, path),
      ),
  };
}
