import type {MatchChange, MatchRepository} from 'repositories';

import {selectRows, type SqlDatabase} from './database';
import {selectMatches} from './matchList';
import {selectMatchLog} from './matchLogs';
import {buildMatchStatements} from './matchStatements';

export function createMatchRepository(database: SqlDatabase): MatchRepository {
  const writeChange = async (change: MatchChange): Promise<void> => {
    await database.executeBatch(buildMatchStatements(change));
  };
  return {
    listMatches: seasonId => selectMatches(database, seasonId),
    async finalMatches(seasonId) {
      const matches = await selectMatches(database, seasonId);
      return matches
        .filter(({status, isUnreadable}) => status === 'final' || isUnreadable)
        .reverse();
    },
    async findLiveMatch() {
      const [row] = await selectRows<{id: string; seasonId: string}>(
        database,
        "SELECT id, season_id AS seasonId FROM matches WHERE status = 'live' ORDER BY revision DESC LIMIT 1",
      );
      return row ?? null;
    },
    loadMatchLog: matchId => selectMatchLog(database, matchId),
    // Recording, undoing and editing all reduce to the difference between two logs.
    saveRally: writeChange,
    undoLast: writeChange,
    saveMatch: writeChange,
    async deleteMatch(matchId) {
      await database.executeBatch([
        ['DELETE FROM matches WHERE id = ?', [matchId]],
      ]);
    },
  };
}
