import {z} from 'zod';

import type {Season} from 'types/season';
import type {
  MatchRevision,
  SeasonVersions,
  StoredVersion,
} from 'repositories/backups';
import {tryParseJson} from 'validation/json';
import {idSchema} from 'validation/matchLog';

import {selectRows, type SqlDatabase, type SqlStatement} from './database';
import {parsePlayerRow, PLAYER_COLUMNS, type PlayerRow} from './players';
import {SEASON_COLUMNS} from './seasons';

const VERSION_COLUMNS = 'version_ids AS versionIds, is_changed AS isChanged';

interface VersionColumns {
  versionIds: string;
  isChanged: number;
}

/** A corrupt list reads as empty, which at worst makes a restore ask which copy to keep. */
const idListSchema = z.array(idSchema).catch([]);

function parseVersion(
  versionIdsJson: string,
  isChanged: number,
): StoredVersion {
  const versionIds = idListSchema.parse(tryParseJson(versionIdsJson));
  return {versionIds, isChanged: isChanged !== 0 || versionIds.length === 0};
}

export async function selectSeasonVersions(
  database: SqlDatabase,
  seasonId: string,
): Promise<SeasonVersions | null> {
  const [seasonRows, playerRows, matchRows] = await Promise.all([
    selectRows<Season & VersionColumns>(
      database,
      `SELECT ${SEASON_COLUMNS}, ${VERSION_COLUMNS} FROM seasons WHERE id = ?`,
      [seasonId],
    ),
    selectRows<PlayerRow & VersionColumns & {aliasIds: string}>(
      database,
      `SELECT ${PLAYER_COLUMNS}, ${VERSION_COLUMNS}, alias_ids AS aliasIds
       FROM players WHERE season_id = ? ORDER BY number`,
      [seasonId],
    ),
    selectRows<MatchRevision & VersionColumns>(
      database,
      `SELECT id, revision, ${VERSION_COLUMNS}
       FROM matches WHERE season_id = ? ORDER BY date, created_at, id`,
      [seasonId],
    ),
  ]);
  const [season] = seasonRows.map(({versionIds, isChanged, ...value}) => ({
    value,
    ...parseVersion(versionIds, isChanged),
  }));
  if (season === undefined) {
    return null;
  }
  return {
    season,
    players: playerRows.map(({versionIds, isChanged, aliasIds, ...row}) => ({
      value: parsePlayerRow(row),
      aliasIds: idListSchema.parse(tryParseJson(aliasIds)),
      ...parseVersion(versionIds, isChanged),
    })),
    matches: matchRows.map(({id, revision, versionIds, isChanged}) => ({
      id,
      revision,
      ...parseVersion(versionIds, isChanged),
    })),
  };
}

export function buildVersionUpdate(
  table: 'seasons' | 'players' | 'matches',
  id: string,
  {versionIds, isChanged}: StoredVersion,
): SqlStatement {
  return [
    `UPDATE ${table} SET version_ids = ?, is_changed = ? WHERE id = ?`,
    [JSON.stringify(versionIds), isChanged ? 1 : 0, id],
  ];
}

export function buildSeasonVersionUpdates({
  season,
  players,
  matches,
}: SeasonVersions): SqlStatement[] {
  return [
    buildVersionUpdate('seasons', season.value.id, season),
    ...players.map(player =>
      buildVersionUpdate('players', player.value.id, player),
    ),
    ...matches.map(({id, revision, versionIds}): SqlStatement => [
      'UPDATE matches SET version_ids = ?, is_changed = (revision <> ?) WHERE id = ?',
      [JSON.stringify(versionIds), revision, id],
    ]),
  ];
}
