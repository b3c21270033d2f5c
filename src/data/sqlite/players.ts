import {z} from 'zod';

import {POSITIONS, type Player} from 'types/player';
import type {PlayerRepository} from 'repositories';
import {tryParseJson} from 'validation/json';

import {
  executeStatements,
  selectRows,
  type SqlDatabase,
  type SqlStatement,
} from './database';

export const PLAYER_COLUMNS =
  'id, season_id AS seasonId, number, jersey, name, positions, active';

export type PlayerRow = Omit<Player, 'positions' | 'active'> & {
  positions: string;
  active: number;
};

/** Corrupt positions read as none, because every screen of a season needs its roster. */
const positionsSchema = z.array(z.enum(POSITIONS)).catch([]);

export function parsePlayerRow(row: PlayerRow): Player {
  return {
    ...row,
    positions: positionsSchema.parse(tryParseJson(row.positions)),
    active: row.active === 1,
  };
}

export function buildPlayerUpsert(player: Player): SqlStatement {
  return [
    `INSERT INTO players (id, season_id, number, jersey, name, positions, active)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET number = excluded.number, jersey = excluded.jersey,
       name = excluded.name, positions = excluded.positions, active = excluded.active, is_changed = 1
     WHERE (number, jersey, name, positions, active)
       <> (excluded.number, excluded.jersey, excluded.name, excluded.positions, excluded.active)`,
    [
      player.id,
      player.seasonId,
      player.number,
      player.jersey,
      player.name,
      JSON.stringify(player.positions),
      player.active ? 1 : 0,
    ],
  ];
}

export function createPlayerRepository(
  database: SqlDatabase,
): PlayerRepository {
  return {
    async listPlayers(seasonId) {
      const rows = await selectRows<PlayerRow>(
        database,
        `SELECT ${PLAYER_COLUMNS} FROM players WHERE season_id = ? ORDER BY number`,
        [seasonId],
      );
      return rows.map(parsePlayerRow);
    },
    savePlayers: players =>
      executeStatements(database, players.map(buildPlayerUpsert)),
    async isPlayerReferenced({id, seasonId}) {
      const quotedId = JSON.stringify(id);
      const rows = await selectRows(
        database,
        `SELECT 1 FROM sets JOIN matches ON matches.id = sets.match_id
         WHERE matches.season_id = ? AND (instr(sets.details, ?)
           OR EXISTS (SELECT 1 FROM events
             WHERE match_id = sets.match_id AND set_index = sets.set_index AND instr(payload, ?)))
         LIMIT 1`,
        [seasonId, quotedId, quotedId],
      );
      return rows.length > 0;
    },
    async deletePlayer(playerId) {
      await database.executeBatch([
        ['DELETE FROM players WHERE id = ?', [playerId]],
      ]);
    },
  };
}
