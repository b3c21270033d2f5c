import {DamagedDatabaseError, NewerDatabaseError} from 'repositories/errors';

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
      created_at TEXT NOT NULL,
      version_ids TEXT NOT NULL DEFAULT '[]',
      is_changed INTEGER NOT NULL DEFAULT 1
    )`,
    `CREATE TABLE players (
      id TEXT PRIMARY KEY,
      season_id TEXT NOT NULL REFERENCES seasons ON DELETE CASCADE,
      number INTEGER NOT NULL,
      jersey TEXT NOT NULL,
      name TEXT NOT NULL,
      positions TEXT NOT NULL,
      active INTEGER NOT NULL,
      alias_ids TEXT NOT NULL DEFAULT '[]',
      version_ids TEXT NOT NULL DEFAULT '[]',
      is_changed INTEGER NOT NULL DEFAULT 1,
      UNIQUE (season_id, number)
    )`,
    `CREATE TABLE matches (
      id TEXT PRIMARY KEY,
      season_id TEXT NOT NULL REFERENCES seasons ON DELETE CASCADE,
      opponent TEXT NOT NULL,
      date TEXT NOT NULL,
      created_at TEXT NOT NULL,
      details TEXT NOT NULL,
      status TEXT NOT NULL,
      scores TEXT NOT NULL,
      revision INTEGER NOT NULL,
      backup_revision INTEGER,
      changed_at TEXT NOT NULL,
      version_ids TEXT NOT NULL DEFAULT '[]',
      is_changed INTEGER NOT NULL DEFAULT 1
    )`,
    'CREATE INDEX matches_by_season ON matches (season_id, date, created_at)',
    "CREATE INDEX live_matches ON matches (revision) WHERE status = 'live'",
    `CREATE TABLE sets (
      match_id TEXT NOT NULL REFERENCES matches ON DELETE CASCADE,
      set_index INTEGER NOT NULL,
      details TEXT NOT NULL,
      PRIMARY KEY (match_id, set_index)
    )`,
    `CREATE TABLE events (
      match_id TEXT NOT NULL,
      set_index INTEGER NOT NULL,
      seq INTEGER NOT NULL,
      payload TEXT NOT NULL,
      PRIMARY KEY (match_id, set_index, seq),
      FOREIGN KEY (match_id, set_index) REFERENCES sets ON DELETE CASCADE
    )`,
    'CREATE TABLE revision_counter (value INTEGER NOT NULL)',
    'INSERT INTO revision_counter (value) VALUES (0)',
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Reads the header and the schema only, so its cost does not grow with the data. */
async function readSupportedVersion(database: SqlDatabase): Promise<number> {
  const [row] = await selectRows<{version: number; objectCount: number}>(
    database,
    `SELECT user_version AS version, (SELECT count(*) FROM sqlite_schema) AS objectCount
     FROM pragma_user_version`,
  );
  const {version = 0, objectCount = 0} = row ?? {};
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `Database schema version ${version} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
  if (version < 0 || (version === 0) !== (objectCount === 0)) {
    throw new DamagedDatabaseError(
      `Database has schema version ${version} and ${objectCount} schema objects`,
    );
  }
  return version;
}

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const storedVersion = await readSupportedVersion(database);
  if (storedVersion < SCHEMA_VERSION) {
    const statements = [
      ...MIGRATIONS.slice(storedVersion).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await database.executeBatch(statements.map((sql): SqlStatement => [sql]));
  }
}
