import type {SetLog} from 'types/set';
import type {MatchChange} from 'repositories';
import {summarizeMatch} from 'rules/selectors';

import type {SqlStatement} from './database';

/** `revision` is one counter across all matches, so it orders writes even when the clock is changed. */
function buildMatchUpsert({next, changedAt}: MatchChange): SqlStatement {
  const {id, seasonId, date, createdAt, status, setScores, setsWon} =
    summarizeMatch(next);
  return [
    `INSERT INTO matches (id, season_id, date, created_at, details, status, scores, changed_at, revision)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(revision), 0) + 1 FROM matches))
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, details = excluded.details,
       status = excluded.status, scores = excluded.scores,
       changed_at = excluded.changed_at, revision = excluded.revision`,
    [
      id,
      seasonId,
      date,
      createdAt,
      JSON.stringify(next.log.match),
      status,
      JSON.stringify({setScores, setsWon}),
      changedAt,
    ],
  ];
}

function buildSetStatements(
  {events, ...details}: SetLog,
  storedSet: SetLog | undefined,
): SqlStatement[] {
  const storedEvents = storedSet?.events ?? [];
  const statements: SqlStatement[] = [
    [
      `INSERT INTO sets (id, match_id, set_index, details) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET details = excluded.details`,
      [details.id, details.matchId, details.index, JSON.stringify(details)],
    ],
  ];
  if (events.length < storedEvents.length) {
    statements.push([
      'DELETE FROM events WHERE set_id = ? AND seq >= ?',
      [details.id, events.length],
    ]);
  }
  const firstChangedIndex = events.findIndex(
    (event, index) => event !== storedEvents[index],
  );
  if (firstChangedIndex >= 0) {
    statements.push([
      'INSERT OR REPLACE INTO events (set_id, seq, payload) SELECT ?, key + ?, value FROM json_each(?)',
      [
        details.id,
        firstChangedIndex,
        JSON.stringify(events.slice(firstChangedIndex)),
      ],
    ]);
  }
  return statements;
}

/** Writes only what differs from `previous`. Logs are immutable, so reference equality finds it. */
export function buildMatchStatements(change: MatchChange): SqlStatement[] {
  const {match, sets} = change.next.log;
  const storedSets = change.previous?.sets;
  const statements = [buildMatchUpsert(change)];
  if (storedSets === undefined || storedSets.length > sets.length) {
    statements.push([
      'DELETE FROM sets WHERE match_id = ? AND set_index >= ?',
      [match.id, storedSets ? sets.length : 0],
    ]);
  }
  sets.forEach((set, index) => {
    if (set !== storedSets?.[index]) {
      statements.push(...buildSetStatements(set, storedSets?.[index]));
    }
  });
  return statements;
}
