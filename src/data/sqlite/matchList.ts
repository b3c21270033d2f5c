import type {MatchSummary} from 'types/match';
import type {MatchListItem} from 'repositories';
import {UnreadableMatchError} from 'repositories/errors';
import {foldMatch} from 'rules/foldMatch';
import {DEFAULT_MATCH_SETTINGS} from 'rules/presets';
import {summarizeMatch} from 'rules/selectors';
import {tryParseJson} from 'validation/json';
import {matchSummarySchema} from 'validation/matchLog';

import {selectRows, type SqlDatabase} from './database';
import {selectMatchLog} from './matchLogs';

interface MatchRow {
  id: string;
  seasonId: string;
  details: string;
  status: string;
  scores: string;
  revision: number;
}

/** Keeps an unreadable match in the list, where it can be recognized and deleted. It claims no result. */
function createFallbackSummary(
  {match}: UnreadableMatchError,
  {seasonId}: MatchRow,
): MatchSummary {
  return {
    ...match,
    seasonId,
    ...DEFAULT_MATCH_SETTINGS,
    createdAt: new Date(0).toISOString(),
    status: 'setup',
    setScores: [],
    setsWon: {us: 0, them: 0},
  };
}

async function readListItem(
  database: SqlDatabase,
  row: MatchRow,
): Promise<MatchListItem> {
  const {id, seasonId, status, revision} = row;
  const {data: summary} = matchSummarySchema.safeParse({
    ...(tryParseJson(row.details) as object),
    ...(tryParseJson(row.scores) as object),
    id,
    seasonId,
    status,
  });
  if (summary) {
    return {...summary, revision};
  }
  try {
    // `status` and `scores` are derived, so an intact log can stand in for them.
    const state = foldMatch(await selectMatchLog(database, id));
    return {...summarizeMatch(state), revision};
  } catch (error) {
    if (error instanceof UnreadableMatchError) {
      return {
        ...createFallbackSummary(error, row),
        revision,
        isUnreadable: true,
      };
    }
    throw error;
  }
}

export async function selectMatches(
  database: SqlDatabase,
  seasonId: string,
): Promise<MatchListItem[]> {
  const rows = await selectRows<MatchRow>(
    database,
    `SELECT id, season_id AS seasonId, details, status, scores, revision FROM matches
     WHERE season_id = ? ORDER BY date DESC, created_at DESC, id DESC`,
    [seasonId],
  );
  return Promise.all(rows.map(row => readListItem(database, row)));
}
