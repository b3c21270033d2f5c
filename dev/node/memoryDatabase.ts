import initSqlJs, {type Database} from 'sql.js';

import type {SqlDatabase, SqlValue} from 'data/sqlite/database';

export interface MemoryDatabase extends SqlDatabase {
  exportBytes(): Uint8Array;
}

function runStatement(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): unknown[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: unknown[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite in memory, empty or loaded from a database file's bytes. */
export async function openMemoryDatabase(
  fileBytes?: Uint8Array,
): Promise<MemoryDatabase> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(fileBytes);
  return {
    execute: async (sql, parameters) => ({
      rows: runStatement(database, sql, parameters),
    }),
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) =>
          runStatement(database, sql, parameters),
        );
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    exportBytes: () => database.export(),
  };
}
