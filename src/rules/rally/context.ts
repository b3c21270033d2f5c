import type {RallyContext} from 'types/analysis';
import type {MatchRules} from 'types/match';
import type {SetLog} from 'types/set';
import type {RallyEntry} from 'types/state';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import {getServerId} from 'rules/libero';
import {findSetterZone, FRONT_ROW_ZONES, getPlayerInZone} from 'rules/rotation';
import {alignWithRally, listEligibleServerIds} from 'rules/serving';

export type RallyStart = Pick<RallyEntry, 'event' | 'before'>;

export function getRallyContext(
  {event, before}: RallyStart,
  set: SetLog,
  rules: MatchRules,
): RallyContext {
  const snapshot = alignWithRally(before, event);
  const {lineup, rotation} = snapshot;
  return {
    frontRowIds: FRONT_ROW_ZONES.map(zone =>
      getPlayerInZone(lineup, rotation, zone),
    ),
    setterIds: set.setterIds,
    setterZone: findSetterZone(lineup, rotation, set.setterIds),
    liberoIds: listAvailableLiberoIds(snapshot, set),
    impliedServerId: getServerId(snapshot),
    eligibleServerIds: listEligibleServerIds(snapshot, event, set, rules),
  };
}

/** True when two rallies of a set agree in everything that `getRallyContext` reads. */
export function hasSameContext(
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
