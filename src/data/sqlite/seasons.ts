import type {Season} from 'types/season';
import type {SeasonListItem, SeasonRepository} from 'repositories';

import {selectRows, type SqlDatabase, type SqlStatement} from './database';

export const SEASON_COLUMNS =
  'id, name, team_name AS teamName, year, rule_preset_id AS rulePresetId, created_at AS createdAt';

export function buildSeasonUpsert(season: Season): SqlStatement {
  return [
    `INSERT INTO seasons (id, name, team_name, year, rule_preset_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, team_name = excluded.team_name,
       year = excluded.year, rule_preset_id = excluded.rule_preset_id, is_changed = 1
     WHERE (name, team_name, year, rule_preset_id)
       <> (excluded.name, excluded.team_name, excluded.year, excluded.rule_preset_id)`,
    [
      season.id,
      season.name,
      season.teamName,
      season.year,
      season.rulePresetId,
      season.createdAt,
    ],
  ];
}

export function createSeasonRepository(
  database: SqlDatabase,
): SeasonRepository {
  return {
    listSeasons: () =>
      selectRows<SeasonListItem>(
        database,
        `SELECT ${SEASON_COLUMNS},
           (SELECT count(*) FROM matches WHERE season_id = seasons.id) AS matchCount
         FROM seasons ORDER BY year DESC, created_at DESC`,
      ),
    async loadSeason(seasonId) {
      const [season] = await selectRows<Season>(
        database,
        `SELECT ${SEASON_COLUMNS} FROM seasons WHERE id = ?`,
        [seasonId],
      );
      if (season === undefined) {
        throw new Error(`No season with id=${seasonId}`);
      }
      return season;
    },
    async saveSeason(season) {
      await database.executeBatch([buildSeasonUpsert(season)]);
    },
    async deleteSeason(seasonId) {
      await database.executeBatch([
        ['DELETE FROM seasons WHERE id = ?', [seasonId]],
      ]);
    },
  };
}
