import {dequal} from 'dequal';

import type {SetLog} from 'types/set';
import type {MatchChange} from 'repositories';
import {summarizeMatch} from 'rules/selectors';

import type {SqlStatement} from './database';

/** One counter for all matches orders writes whatever the clock says, and never repeats after a delete. */
const INCREMENT_REVISION: SqlStatement = [
  'UPDATE revision_counter SET value = value + 1',
];

function buildMatchUpsert({next, changedAt}: MatchChange): SqlStatement {
  const {id, seasonId, opponent, date, createdAt, status, setScores, setsWon} =
    summarizeMatch(next);
  return [
    `INSERT INTO matches (id, season_id, opponent, date, created_at, details, status, scores, changed_at, revision)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, (SELECT value FROM revision_counter))
     ON CONFLICT (id) DO UPDATE SET opponent = excluded.opponent, date = excluded.date,
       details = excluded.details, status = excluded.status, scores = excluded.scores,
       changed_at = excluded.changed_at, revision = excluded.revision, is_changed = 1`,
    [
      id,
      seasonId,
      opponent,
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
  const setKey = [details.matchId, details.index];
  const storedEvents = storedSet?.events ?? [];
  const statements: SqlStatement[] = [];
  if (!dequal({...details, events: storedEvents}, storedSet)) {
    statements.push([
      `INSERT INTO sets (match_id, set_index, details) VALUES (?, ?, ?)
       ON CONFLICT (match_id, set_index) DO UPDATE SET details = excluded.details`,
      [...setKey, JSON.stringify(details)],
    ]);
  }
  if (events.length < storedEvents.length) {
    statements.push([
      'DELETE FROM events WHERE match_id = ? AND set_index = ? AND seq >= ?',
      [...setKey, events.length],
    ]);
  }
  const firstChangedIndex = events.findIndex(
    (event, index) => event !== storedEvents[index],
  );
  if (firstChangedIndex >= 0) {
    statements.push([
      'INSERT OR REPLACE INTO events (match_id, set_index, seq, payload) SELECT ?, ?, key + ?, value FROM json_each(?)',
      [
        ...setKey,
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
  const statements = [INCREMENT_REVISION, buildMatchUpsert(change)];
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
