import type {Player, Position} from 'types/player';
import type {PlayerRepository} from 'repositories';

import {selectRows, type SqlDatabase, type SqlStatement} from './database';

type PlayerRow = Omit<Player, 'positions' | 'active'> & {
  positions: string;
  active: number;
};

export function buildPlayerUpsert(player: Player): SqlStatement {
  return [
    `INSERT INTO players (id, season_id, number, jersey, name, positions, active)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET number = excluded.number, jersey = excluded.jersey,
       name = excluded.name, positions = excluded.positions, active = excluded.active`,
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
        `SELECT id, season_id AS seasonId, number, jersey, name, positions, active
         FROM players WHERE season_id = ? ORDER BY number`,
        [seasonId],
      );
      return rows.map(row => ({
        ...row,
        positions: JSON.parse(row.positions) as Position[],
        active: row.active === 1,
      }));
    },
    async savePlayers(players) {
      // op-sqlite rejects an empty batch.
      if (players.length > 0) {
        await database.executeBatch(players.map(buildPlayerUpsert));
      }
    },
    async isPlayerReferenced({id, seasonId}) {
      const quotedId = JSON.stringify(id);
      const rows = await selectRows(
        database,
        `SELECT 1 FROM sets JOIN matches ON matches.id = sets.match_id
         WHERE matches.season_id = ? AND (instr(sets.details, ?)
           OR EXISTS (SELECT 1 FROM events WHERE set_id = sets.id AND instr(payload, ?)))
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
