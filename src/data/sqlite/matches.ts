import type {SetEvent} from 'types/events';
import type {Match, MatchLog, MatchStatus, MatchSummary} from 'types/match';
import type {SetLog} from 'types/set';
import type {MatchChange, MatchListItem, MatchRepository} from 'repositories';

import {selectRows, type SqlDatabase} from './database';
import {buildMatchStatements} from './matchStatements';

interface MatchRow {
  details: string;
  status: MatchStatus;
  scores: string;
  revision: number;
}

async function selectMatches(
  database: SqlDatabase,
  seasonId: string,
): Promise<MatchListItem[]> {
  const rows = await selectRows<MatchRow>(
    database,
    `SELECT details, status, scores, revision FROM matches
     WHERE season_id = ? ORDER BY date DESC, created_at DESC`,
    [seasonId],
  );
  return rows.map(({details, status, scores, revision}) => ({
    ...(JSON.parse(details) as Match),
    ...(JSON.parse(scores) as Pick<MatchSummary, 'setScores' | 'setsWon'>),
    status,
    revision,
  }));
}

async function selectMatchLog(
  database: SqlDatabase,
  matchId: string,
): Promise<MatchLog> {
  const [matchRow] = await selectRows<{details: string}>(
    database,
    'SELECT details FROM matches WHERE id = ?',
    [matchId],
  );
  if (matchRow === undefined) {
    throw new Error(`No match with id=${matchId}`);
  }
  // One string for each set crosses the native boundary much faster than one row for each event.
  const setRows = await selectRows<{details: string; events: string | null}>(
    database,
    `SELECT details,
       (SELECT group_concat(payload, ',' ORDER BY seq) FROM events WHERE set_id = sets.id) AS events
     FROM sets WHERE match_id = ? ORDER BY set_index`,
    [matchId],
  );
  return {
    match: JSON.parse(matchRow.details) as Match,
    sets: setRows.map(({details, events}) => ({
      ...(JSON.parse(details) as Omit<SetLog, 'events'>),
      events: JSON.parse(`[${events ?? ''}]`) as SetEvent[],
    })),
  };
}

export function createMatchRepository(database: SqlDatabase): MatchRepository {
  const writeChange = async (change: MatchChange): Promise<void> => {
    await database.executeBatch(buildMatchStatements(change));
  };
  return {
    listMatches: seasonId => selectMatches(database, seasonId),
    async finalMatches(seasonId) {
      const matches = await selectMatches(database, seasonId);
      return matches.filter(({status}) => status === 'final').reverse();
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
