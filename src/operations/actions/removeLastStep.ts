import type {SetEvent} from 'types/events';
import type {MatchLog} from 'types/match';
import {IMPLIED_SERVER_ID, type Rally} from 'types/rally';
import {setRallyOutcome} from 'rules/outcomes';

import {removeLastSet, replaceSet} from './logUpdates';

/** Reopens a finished rally or drops an open one's last touch. A rally with no taps left is removed. */
function shortenRally(rally: Rally): SetEvent[] {
  const shortened =
    rally.outcome === null
      ? {...rally, touches: rally.touches.slice(0, -1)}
      : setRallyOutcome({...rally, durationMs: 0}, null);
  return shortened.touches.some(({playerId}) => playerId !== IMPLIED_SERVER_ID)
    ? [shortened]
    : [];
}

/** Takes back the newest entry of the log itself. Null at the start of the first recorded set. */
export function removeLastStep(log: MatchLog): MatchLog | null {
  if (log.match.endedManually) {
    return {...log, match: {...log.match, endedManually: false}};
  }
  const set = log.sets.at(-1);
  const lastEvent = set?.events.at(-1);
  if (set?.recorded && lastEvent) {
    const remainder = lastEvent.type === 'rally' ? shortenRally(lastEvent) : [];
    return replaceSet(log, {
      ...set,
      events: [...set.events.slice(0, -1), ...remainder],
    });
  }
  return removeLastSet(log);
}
