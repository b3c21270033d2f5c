import type {BackupRepository} from 'repositories/backups';

import {selectRows, type SqlDatabase} from './database';

export function createBackupRepository(
  database: SqlDatabase,
): BackupRepository {
  return {
    listMatchesWithoutBackup: () =>
      selectRows(
        database,
        `SELECT id, season_id AS seasonId FROM matches
         WHERE status = 'final' AND backup_revision IS NOT revision`,
      ),
  };
}
