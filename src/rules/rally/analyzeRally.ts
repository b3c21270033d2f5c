import type {RallyAnalysis, RallyContext} from 'types/analysis';
import type {MatchRules} from 'types/match';
import type {Rally} from 'types/rally';
import type {SetLog} from 'types/set';
import type {RallyEntry} from 'types/state';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import {getServerId} from 'rules/libero';
import {isScoringOutcome} from 'rules/outcomes';
import {findSetterZone, FRONT_ROW_ZONES, getPlayerInZone} from 'rules/rotation';
import {alignWithRally, listEligibleServerIds} from 'rules/serving';

import {classifyTouches} from './classifyTouches';
import {resolveOutcome} from './resolveOutcome';

type RallyStart = Pick<RallyEntry, 'event' | 'before'>;

export function getRallyContext(
  {event, before}: RallyStart,
  set: SetLog,
  rules: MatchRules,
): RallyContext {
  const snapshot = alignWithRally(before, event);
  return {
    frontRowIds: FRONT_ROW_ZONES.map(zone =>
      getPlayerInZone(snapshot.lineup, snapshot.rotation, zone),
    ),
    setterIds: set.setterIds,
    setterZone: findSetterZone(
      snapshot.lineup,
      snapshot.rotation,
      set.setterIds,
    ),
    liberoIds: listAvailableLiberoIds(snapshot, set),
    impliedServerId: getServerId(snapshot),
    eligibleServerIds: listEligibleServerIds(snapshot, event, set, rules),
  };
}

/** True when two rallies of a set agree in everything that `getRallyContext` reads. */
function hasSameContext(
  {event, before}: RallyStart,
  {event: otherEvent, before: otherBefore}: RallyStart,
): boolean {
  return (
    event.rotation === otherEvent.rotation &&
    event.endingOnly === otherEvent.endingOnly &&
    before.lineup === otherBefore.lineup &&
    before.activeLiberoId === otherBefore.activeLiberoId &&
    before.liberoServingSlot === otherBefore.liberoServingSlot &&
    before.liberoHoldsServe === otherBefore.liberoHoldsServe
  );
}

/** The one reading of a rally that screens, statistics and exports share. */
export function analyzeRally(
  rally: Rally,
  context: RallyContext,
): RallyAnalysis {
  const {outcome} = rally;
  const touches = classifyTouches(rally, context);
  return {
    touches,
    cause: isScoringOutcome(outcome)
      ? resolveOutcome(touches, outcome, rally)
      : null,
    context,
  };
}

export function analyzeRallyEntry(
  entry: RallyStart,
  set: SetLog,
  rules: MatchRules,
): RallyAnalysis {
  return analyzeRally(entry.event, getRallyContext(entry, set, rules));
}

/** `analyzeRallyEntry` for many rallies of one set. Consecutive rallies share a context until the court changes. */
export function createRallyAnalyzer(
  set: SetLog,
  rules: MatchRules,
): (entry: RallyStart) => RallyAnalysis {
  let latest: {entry: RallyStart; context: RallyContext} | undefined;
  return entry => {
    if (latest === undefined || !hasSameContext(latest.entry, entry)) {
      latest = {entry, context: getRallyContext(entry, set, rules)};
    }
    return analyzeRally(entry.event, latest.context);
  };
}
