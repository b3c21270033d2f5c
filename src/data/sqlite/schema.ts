import {selectRows, type SqlDatabase, type SqlStatement} from './database';

/** MIGRATIONS[n] upgrades schema version n to n + 1. A released migration is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE seasons (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      team_name TEXT NOT NULL,
      year INTEGER NOT NULL,
      rule_preset_id TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE players (
      id TEXT PRIMARY KEY,
      season_id TEXT NOT NULL REFERENCES seasons ON DELETE CASCADE,
      number INTEGER NOT NULL,
      jersey TEXT NOT NULL,
      name TEXT NOT NULL,
      positions TEXT NOT NULL,
      active INTEGER NOT NULL,
      UNIQUE (season_id, number)
    )`,
    `CREATE TABLE matches (
      id TEXT PRIMARY KEY,
      season_id TEXT NOT NULL REFERENCES seasons ON DELETE CASCADE,
      date TEXT NOT NULL,
      created_at TEXT NOT NULL,
      details TEXT NOT NULL,
      status TEXT NOT NULL,
      scores TEXT NOT NULL,
      revision INTEGER NOT NULL,
      backup_revision INTEGER,
      changed_at TEXT NOT NULL
    )`,
    'CREATE INDEX matches_by_season ON matches (season_id, date, created_at)',
    'CREATE INDEX matches_by_revision ON matches (revision)',
    "CREATE INDEX live_matches ON matches (revision) WHERE status = 'live'",
    `CREATE TABLE sets (
      id TEXT PRIMARY KEY,
      match_id TEXT NOT NULL REFERENCES matches ON DELETE CASCADE,
      set_index INTEGER NOT NULL,
      details TEXT NOT NULL,
      UNIQUE (match_id, set_index)
    )`,
    `CREATE TABLE events (
      set_id TEXT NOT NULL REFERENCES sets ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      payload TEXT NOT NULL,
      PRIMARY KEY (set_id, seq)
    )`,
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await selectRows<{user_version: number}>(
    database,
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(
      `Database schema version ${storedVersion} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
  if (storedVersion < SCHEMA_VERSION) {
    const statements = [
      ...MIGRATIONS.slice(storedVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await database.executeBatch(statements.map((sql): SqlStatement => [sql]));
  }
}
