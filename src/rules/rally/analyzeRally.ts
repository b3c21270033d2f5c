import type {RallyAnalysis, RallyContext} from 'types/analysis';
import type {MatchRules} from 'types/match';
import type {Rally} from 'types/rally';
import type {SetLog} from 'types/set';
import type {RallyEntry} from 'types/state';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import {getServerId} from 'rules/libero';
import {FRONT_ROW_ZONES, getPlayerInZone} from 'rules/rotation';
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
    liberoIds: listAvailableLiberoIds(snapshot, set),
    impliedServerId: getServerId(snapshot),
    eligibleServerIds: listEligibleServerIds(snapshot, event, set, rules),
  };
}

/** The one reading of a rally that screens, statistics and exports share. */
export function analyzeRally(
  rally: Rally,
  context: RallyContext,
): RallyAnalysis {
  const {outcome} = rally;
  const touches = classifyTouches(rally, context);
  const isScored = outcome !== null && outcome !== 'replay';
  return {
    touches,
    cause: isScored ? resolveOutcome(touches, outcome, rally) : null,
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
