import type {Match} from 'types/match';
import {IMPLIED_SERVER_ID, type Rally} from 'types/rally';
import type {SetLog, SetSetup} from 'types/set';
import type {SetSnapshot, SetState} from 'types/state';

import {foldSet} from './foldSet';
import {alignWithRally, isServeTapped, listEligibleServerIds} from './serving';
import {extractSetSetup} from './setSetup';

/** Ace and Serve Error depend on who served, so they trade places to keep the rally's winner. */
function moveRallyTo(
  rally: Rally,
  {servingTeam, rotation}: SetSnapshot,
): Rally {
  if (servingTeam === rally.servingTeam) {
    return {...rally, rotation};
  }
  const serveOutcome = rally.pointTo === servingTeam ? 'ace' : 'serveError';
  const endedOnServe =
    rally.outcome === 'ace' || rally.outcome === 'serveError';
  return {
    ...rally,
    servingTeam,
    rotation,
    outcome: endedOnServe ? serveOutcome : rally.outcome,
    touches: rally.touches.filter(
      ({playerId}) => playerId !== IMPLIED_SERVER_ID,
    ),
  };
}

/** A tapped server stays the server even if `changedLog` no longer has her in zone 1. */
function pinTappedServes(
  original: SetState,
  changedLog: SetLog,
  match: Match,
): SetLog {
  const hasTappedServe = ({entries, log}: SetState, index: number): boolean => {
    const entry = entries[index];
    return (
      entry?.event.type === 'rally' &&
      entry.event.servingTeam === 'us' &&
      isServeTapped(
        entry.event,
        listEligibleServerIds(
          alignWithRally(entry.before, entry.event),
          log,
          match.rules,
        ),
      )
    );
  };
  const changed = foldSet(changedLog, match);
  const events = changedLog.events.map((event, index) => {
    if (
      event.type !== 'rally' ||
      event.servingTeam !== 'us' ||
      !hasTappedServe(original, index) ||
      hasTappedServe(changed, index)
    ) {
      return event;
    }
    const touches = event.touches.map((touch, touchIndex) =>
      touchIndex === 0 ? {...touch, override: 'serve' as const} : touch,
    );
    return {...event, touches};
  });
  return {...changedLog, events};
}

/** Gives every rally the serve and rotation that follow from the winners before it. */
export function rerotateSet(set: SetState, match: Match): SetLog {
  const events = [...set.log.events];
  events.forEach((event, index) => {
    if (event.type === 'rally') {
      const {current} = foldSet(
        {...set.log, events: events.slice(0, index)},
        match,
      );
      events[index] =
        alignWithRally(current, event) === current
          ? event
          : moveRallyTo(event, current);
    }
  });
  return pinTappedServes(set, {...set.log, events}, match);
}

export function correctSetSetup(
  set: SetState,
  setup: SetSetup,
  match: Match,
): SetLog {
  return pinTappedServes(set, {...set.log, ...extractSetSetup(setup)}, match);
}
