import type {Match, MatchRules} from 'types/match';
import {IMPLIED_SERVER_ID, type Rally} from 'types/rally';
import type {SetLog, SetSetup} from 'types/set';
import type {RallyEntry, SetState} from 'types/state';

import {foldSet} from './foldSet';
import {analyzeRallyEntry} from './rally/analyzeRally';
import {getRallyContext} from './rally/context';
import {annotateTouch} from './rally/annotations';
import {isRallyEntry} from './selectors';
import {alignWithRally, isServeTapped} from './serving';
import {extractSetSetup} from './setSetup';

/** Ace and Serve Error depend on who served, so they trade places to keep the rally's winner. */
export function changeRallyServe(
  rally: Rally,
  {servingTeam, rotation}: Pick<Rally, 'servingTeam' | 'rotation'>,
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

function hasOurTappedServe(
  {entries, log}: SetState,
  eventIndex: number,
  rules: MatchRules,
): boolean {
  const entry = entries[eventIndex];
  return (
    entry !== undefined &&
    isRallyEntry(entry) &&
    entry.event.servingTeam === 'us' &&
    isServeTapped(
      entry.event,
      getRallyContext(entry, log, rules).eligibleServerIds,
    )
  );
}

/** A tapped server stays the server even if `changedLog` no longer has that player in zone 1. */
function pinTappedServes(
  original: SetState,
  changedLog: SetLog,
  match: Match,
): SetLog {
  const changed = foldSet(changedLog, match);
  const events = changedLog.events.map((event, index) => {
    if (
      event.type !== 'rally' ||
      event.servingTeam !== 'us' ||
      !hasOurTappedServe(original, index, match.rules) ||
      hasOurTappedServe(changed, index, match.rules)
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
          : changeRallyServe(event, current);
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

function pinLiberoTouch(
  entry: RallyEntry,
  set: SetLog,
  rules: MatchRules,
): Rally {
  const analysis = analyzeRallyEntry(entry, set, rules);
  const targetIndex = analysis.touches.findIndex(
    ({playerId, kind, touchIndex}) =>
      set.liberoIds.includes(playerId) &&
      (kind === 'serve' || touchIndex === 0),
  );
  const override = analysis.touches[targetIndex]?.kind;
  return annotateTouch(analysis, targetIndex, {override}) ?? entry.event;
}

/** Stores the kinds that depend on `rules.liberoServes`, so that changing it moves no recorded credit. */
export function pinLiberoTouches(set: SetState, rules: MatchRules): SetLog {
  const events = set.entries.map(entry =>
    isRallyEntry(entry) &&
    entry.event.servingTeam === 'us' &&
    entry.event.outcome !== null
      ? pinLiberoTouch(entry, set.log, rules)
      : entry.event,
  );
  return {...set.log, events};
}
