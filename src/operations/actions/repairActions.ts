import type {SetEvent} from 'types/events';
import type {Refusal} from 'types/refusal';
import type {SetLog} from 'types/set';
import type {MatchState, SetState} from 'types/state';
import {foldMatch} from 'rules/foldMatch';
import {isOutcomePossible} from 'rules/outcomes';
import {correctSetSetup, rerotateSet} from 'rules/repair';
import {findOpenRally, locateEvent} from 'rules/selectors';
import {checkSetSetup} from 'rules/setSetup';

import {removeLastSet, replaceSet} from './logUpdates';
import type {ActionResult, RepairAction} from './types';

type SetRepairAction = Exclude<RepairAction, {type: 'deleteLastSet'}>;

function findTargetSet(
  state: MatchState,
  action: SetRepairAction,
): SetState | undefined {
  switch (action.type) {
    case 'replaceEvent':
      return locateEvent(state, action.event.id)?.set;
    case 'deleteEvent':
      return locateEvent(state, action.eventId)?.set;
    default:
      return state.sets[action.setIndex];
  }
}

/** Only the rally in progress may lack an outcome. */
function checkEvent(set: SetState, event: SetEvent): Refusal | null {
  if (event.type !== 'rally' || event.outcome === 'replay') {
    return null;
  }
  const isValid =
    event.outcome === null
      ? findOpenRally(set)?.id === event.id
      : isOutcomePossible(event.outcome, event);
  return isValid ? null : 'impossibleOutcome';
}

function insertEvent(
  set: SetState,
  eventIndex: number,
  event: SetEvent,
): SetLog {
  const events = [...set.log.events];
  const maxIndex = events.length - (findOpenRally(set) ? 1 : 0);
  events.splice(Math.min(eventIndex, maxIndex), 0, event);
  return {
    ...set.log,
    events,
    recorded: set.log.recorded || event.type === 'rally',
  };
}

function repairSet(
  state: MatchState,
  set: SetState,
  action: SetRepairAction,
): SetLog | Refusal {
  const {match} = state.log;
  const {events} = set.log;
  switch (action.type) {
    case 'replaceEvent':
      return (
        checkEvent(set, action.event) ?? {
          ...set.log,
          events: events.map(event =>
            event.id === action.event.id ? action.event : event,
          ),
        }
      );
    case 'insertEvent':
      return (
        checkEvent(set, action.event) ??
        insertEvent(set, action.eventIndex, action.event)
      );
    case 'deleteEvent':
      return {
        ...set.log,
        events: events.filter(({id}) => id !== action.eventId),
      };
    case 'correctSetSetup': {
      // A set keeps the liberos it started with when the limit is lowered later.
      const liberoLimit = Math.max(
        match.rules.liberoLimit,
        set.log.liberoIds.length,
      );
      return (
        checkSetSetup(action.setup, {...match.rules, liberoLimit}) ??
        correctSetSetup(set, action.setup, match)
      );
    }
    case 'rerotateSet':
      return rerotateSet(set, match);
  }
}

function repairLog(state: MatchState, action: RepairAction): ActionResult {
  if (action.type === 'deleteLastSet') {
    return removeLastSet(state.log) ?? 'targetNotFound';
  }
  const set = findTargetSet(state, action);
  const repairedSet = set ? repairSet(state, set, action) : 'targetNotFound';
  return typeof repairedSet === 'string'
    ? repairedSet
    : replaceSet(state.log, repairedSet);
}

export function applyRepairAction(
  state: MatchState,
  action: RepairAction,
): ActionResult {
  const log = repairLog(state, action);
  if (typeof log === 'string') {
    return log;
  }
  // A finished match stays finished, or a correction would drop it from the season's reports.
  const wouldReopen =
    state.status === 'final' && foldMatch(log, state).status !== 'final';
  return wouldReopen
    ? {...log, match: {...log.match, endedManually: true}}
    : log;
}
