import type {MatchSummary, SetSummary} from 'types/match';
import type {Rally} from 'types/rally';
import type {LogEntry, MatchState, RallyEntry, SetState} from 'types/state';

import {hasSameScore} from './sameScore';

export function isRallyEntry(entry: LogEntry): entry is RallyEntry {
  return entry.event.type === 'rally';
}

/** The set that takes new events; null before the first set, between sets and after the match. */
export function findLiveSet(state: MatchState): SetState | null {
  const lastSet = state.sets.at(-1);
  return state.status === 'live' && lastSet?.status === 'live' ? lastSet : null;
}

/** The set whose score can still be matched to the scoreboard: the last one, unless it was ended by hand. */
export function findAdjustableSet({sets, log}: MatchState): SetState | null {
  const lastSet = sets.at(-1);
  const wasEndedManually =
    log.match.endedManually ||
    lastSet?.log.events.some(({type}) => type === 'setEnd');
  return lastSet && !wasEndedManually ? lastSet : null;
}

/** An open rally is always its set's last event. */
export function findOpenRally(set: SetState): Rally | null {
  const lastEvent = set.log.events.at(-1);
  return lastEvent?.type === 'rally' && lastEvent.outcome === null
    ? lastEvent
    : null;
}

/** The open rally, or else the last finished one. */
export function findLatestRallyEntry(set: SetState): RallyEntry | null {
  return set.entries.filter(isRallyEntry).at(-1) ?? null;
}

/**
 * The rally that takes a rating or a spot. Null once points without a rally
 * have followed it: the rating or spot would then be meant for one of those.
 */
export function findPromptedRallyEntry(set: SetState): RallyEntry | null {
  const entry = findLatestRallyEntry(set);
  return entry && hasSameScore(entry.after, set.current) ? entry : null;
}

export interface EventLocation {
  set: SetState;
  entry: LogEntry;
  eventIndex: number;
}

export function locateEvent(
  state: MatchState,
  eventId: string,
): EventLocation | null {
  for (const set of [...state.sets].reverse()) {
    const eventIndex = set.log.events.findIndex(({id}) => id === eventId);
    const entry = set.entries[eventIndex];
    if (entry) {
      return {set, entry, eventIndex};
    }
  }
  return null;
}

export function summarizeSet({current, winner}: SetState): SetSummary {
  return {us: current.usScore, them: current.themScore, winner};
}

export function summarizeMatch({
  log,
  sets,
  setsWon,
  status,
}: MatchState): MatchSummary {
  const setScores = sets.map(summarizeSet);
  return {...log.match, status, setScores, setsWon};
}
