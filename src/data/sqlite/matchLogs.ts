import {z} from 'zod';

import type {MatchLabel} from 'types/backup';
import type {MatchLog} from 'types/match';
import {DamagedDatabaseError, UnreadableMatchError} from 'repositories/errors';
import {tryParseJson} from 'validation/json';
import {matchLogSchema} from 'validation/matchLog';

import {selectRows, type SqlDatabase} from './database';

interface SetRow {
  details: string;
  events: string;
  expectedEventCount: number;
}

/** The label columns duplicate `details`, so that a match keeps its name when its JSON is corrupt. */
const matchLabelSchema = z.object({
  id: z.string(),
  opponent: z.string().catch(''),
  date: z.iso.date().catch('1970-01-01'),
}) satisfies z.ZodType<MatchLabel>;

/** Null when the rows lie on a corrupt page. */
async function selectSetRows(
  database: SqlDatabase,
  matchId: string,
): Promise<SetRow[] | null> {
  try {
    // One string for each set crosses the native boundary much faster than one row for each event.
    return await selectRows<SetRow>(
      database,
      `SELECT details, coalesce(group_concat(payload, ',' ORDER BY seq), '') AS events,
         coalesce(max(seq) + 1, 0) AS expectedEventCount
       FROM sets LEFT JOIN events USING (match_id, set_index)
       WHERE sets.match_id = ? GROUP BY sets.set_index ORDER BY sets.set_index`,
      [matchId],
    );
  } catch (error) {
    if (error instanceof DamagedDatabaseError) {
      return null;
    }
    throw error;
  }
}

function isMatchLog(value: unknown): value is MatchLog {
  return z.validate(matchLogSchema, value);
}

function parseMatchLog(details: string, setRows: SetRow[]): MatchLog | null {
  const log: unknown = {
    match: tryParseJson(details),
    sets: setRows.map(row => ({
      ...(tryParseJson(row.details) as object),
      events: tryParseJson(`[${row.events}]`),
    })),
  };
  return isMatchLog(log) &&
    log.sets.every(
      ({events}, index) => events.length === setRows[index]?.expectedEventCount,
    )
    ? log
    : null;
}

export async function selectMatchLog(
  database: SqlDatabase,
  matchId: string,
): Promise<MatchLog> {
  const [row] = await selectRows<{seasonId: string; details: string}>(
    database,
    'SELECT id, season_id AS seasonId, opponent, date, details FROM matches WHERE id = ?',
    [matchId],
  );
  if (row === undefined) {
    throw new Error(`No match with id=${matchId}`);
  }
  const setRows = await selectSetRows(database, matchId);
  const log = setRows && parseMatchLog(row.details, setRows);
  if (log?.match.id !== matchId || log.match.seasonId !== row.seasonId) {
    throw new UnreadableMatchError(matchLabelSchema.parse(row));
  }
  return log;
}
