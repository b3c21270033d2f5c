import {openAsync} from '@op-engineering/op-sqlite';

import {openSqlRepository} from 'data/sqlite';
import type {SqlDatabase} from 'data/sqlite/database';
import type {Storage} from 'services/storage';

import {DATABASE_FILE_NAME, readDatabaseFile} from './databaseFile';

declare global {
  interface Window {
    /** Browser tests define it before the page loads, to observe statements or make them fail. */
    wrapDatabase?: (database: SqlDatabase) => SqlDatabase;
  }
}

const DATABASE_MIME_TYPE = 'application/vnd.sqlite3';

async function openDatabase(): Promise<SqlDatabase> {
  const connection = await openAsync({name: DATABASE_FILE_NAME});
  return window.wrapDatabase?.(connection) ?? connection;
}

export function createStorage(urlParameters: URLSearchParams): Storage {
  let database: SqlDatabase | undefined;
  return {
    async openRepository() {
      database ??= await openDatabase();
      const repository = await openSqlRepository(database);
      const sampleVariant = urlParameters.get('sample');
      if (sampleVariant !== null) {
        const {addSampleSeason} = await import('../../sample/sampleSeason');
        await addSampleSeason(repository, sampleVariant);
      }
      return repository;
    },
    async copyDatabaseFile() {
      const bytes = await readDatabaseFile();
      return {
        uri: URL.createObjectURL(new Blob([bytes], {type: DATABASE_MIME_TYPE})),
        fileName: DATABASE_FILE_NAME,
        mimeType: DATABASE_MIME_TYPE,
      };
    },
  };
}
