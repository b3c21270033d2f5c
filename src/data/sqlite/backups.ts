import type {BackupRepository} from 'repositories/backups';

import {executeStatements, selectRows, type SqlDatabase} from './database';
import {createRestoreTransaction} from './restoreTransaction';
import {buildSeasonVersionUpdates, selectSeasonVersions} from './versions';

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
    findSeasonVersions: seasonId => selectSeasonVersions(database, seasonId),
    saveSeasonVersions: versions =>
      executeStatements(database, buildSeasonVersionUpdates(versions)),
    markMatchesBackedUp: matches =>
      executeStatements(
        database,
        matches.map(({id, revision}) => [
          'UPDATE matches SET backup_revision = ? WHERE id = ?',
          [revision, id],
        ]),
      ),
    async isAnyIdInOtherSeason(seasonId, ids) {
      const rows = await selectRows(
        database,
        `SELECT 1 FROM (SELECT id, season_id FROM players UNION ALL SELECT id, season_id FROM matches)
         WHERE season_id <> ? AND id IN (SELECT value FROM json_each(?)) LIMIT 1`,
        [seasonId, JSON.stringify(ids)],
      );
      return rows.length > 0;
    },
    createRestoreTransaction: () => createRestoreTransaction(database),
  };
}
