import {DamagedDatabaseError} from 'repositories/errors';

import type {SqlDatabase} from './database';

/** SQLite's own messages for SQLITE_CORRUPT, SQLITE_NOTADB and a schema that lost a part. */
const CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database|unsupported file format|no such (table|column)/;

function rethrowClassified(error: unknown): never {
  const [corruptionMessage] = CORRUPTION_PATTERN.exec(String(error)) ?? [];
  throw corruptionMessage === undefined
    ? error
    : new DamagedDatabaseError(corruptionMessage);
}

/** Turns SQLite's corruption errors into `DamagedDatabaseError`, whichever statement meets them. */
export function detectCorruption(database: SqlDatabase): SqlDatabase {
  return {
    execute: (sql, parameters) =>
      database.execute(sql, parameters).catch(rethrowClassified),
    executeBatch: statements =>
      database.executeBatch(statements).catch(rethrowClassified),
  };
}
