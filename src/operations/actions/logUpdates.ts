import type {SetEvent} from 'types/events';
import type {MatchLog} from 'types/match';
import type {SetLog} from 'types/set';

// Unchanged sets and events keep their identity: the fold and the SQL diff both rely on it.

export function replaceSet(log: MatchLog, set: SetLog): MatchLog {
  return {
    ...log,
    sets: log.sets.map(other => (other.id === set.id ? set : other)),
  };
}

/** Replaces the event with the same id, or appends it. */
export function upsertEvent(
  log: MatchLog,
  set: SetLog,
  event: SetEvent,
): MatchLog {
  const events = [...set.events];
  const index = events.findIndex(({id}) => id === event.id);
  events[index >= 0 ? index : events.length] = event;
  return replaceSet(log, {...set, events});
}

/** Null when no recorded set would remain. */
export function removeLastSet(log: MatchLog): MatchLog | null {
  const sets = log.sets.slice(0, -1);
  return sets.some(({recorded}) => recorded) ? {...log, sets} : null;
}
