export type SqlValue = string | number | null;
export type SqlStatement =
  [sql: string] | [sql: string, parameters: SqlValue[]];

/** The part of op-sqlite's connection that the repository uses. */
export interface SqlDatabase {
  execute(sql: string, parameters?: SqlValue[]): Promise<{rows: unknown[]}>;
  /** Runs the statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<unknown>;
}

export async function selectRows<Row>(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const {rows} = await database.execute(sql, parameters);
  return rows as Row[];
}

/** op-sqlite rejects an empty batch. */
export async function executeStatements(
  database: SqlDatabase,
  statements: SqlStatement[],
): Promise<void> {
  if (statements.length > 0) {
    await database.executeBatch(statements);
  }
}
