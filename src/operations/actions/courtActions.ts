import type {LiberoChange, SetEvent} from 'types/events';
import type {MatchLog, MatchRules} from 'types/match';
import type {Rally} from 'types/rally';
import type {Refusal} from 'types/refusal';
import type {SetState} from 'types/state';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import {checkLiberoReplacement, learnLiberoForIds} from 'rules/libero';
import {setRallyOutcome} from 'rules/outcomes';
import {changeRallyServe} from 'rules/repair';
import {isValidScore} from 'rules/scoring';
import {findOpenRally} from 'rules/selectors';
import {checkSubstitution} from 'rules/substitutions';

import {replaceSet} from './logUpdates';
import type {ActionEnvironment, ActionResult, CourtAction} from './types';

function createLiberoChange(
  id: string,
  {
    liberoId,
    replacedId,
    alternateId,
  }: Extract<CourtAction, {type: 'changeLibero'}>,
  {log, current}: SetState,
  rules: MatchRules,
): LiberoChange | Refusal {
  if (!listAvailableLiberoIds(current, log).includes(liberoId)) {
    return 'notLibero';
  }
  const refusal =
    replacedId === null
      ? null
      : checkLiberoReplacement(current, rules, replacedId);
  const liberoForIds = learnLiberoForIds(current, replacedId);
  if (alternateId !== undefined && !liberoForIds.includes(alternateId)) {
    liberoForIds.push(alternateId);
  }
  return (
    refusal ?? {type: 'liberoChange', id, liberoId, replacedId, liberoForIds}
  );
}

function createEvent(
  id: string,
  action: CourtAction,
  set: SetState,
  rules: MatchRules,
): SetEvent | Refusal {
  switch (action.type) {
    case 'substitutePlayer':
      return (
        checkSubstitution(set, rules, action) ?? {
          ...action,
          type: 'substitution',
          id,
        }
      );
    case 'recordTimeout':
      return {...action, type: 'timeout', id};
    case 'changeLibero':
      return createLiberoChange(id, action, set, rules);
    case 'fixRotation':
      return {...action, type: 'rotationFix', id};
    case 'awardPoint':
      return {...action, type: 'barePoint', id};
    case 'adjustScore':
      return isValidScore(action.usScore) && isValidScore(action.themScore)
        ? {...action, type: 'scoreAdjustment', id}
        : 'invalidScore';
    case 'endSet':
      return {...action, type: 'setEnd', id};
  }
}

/** Keeps an open rally last. An event that moves the score voids it instead; its taps stay in the log. */
function orderWithOpenRally(event: SetEvent, openRally: Rally): SetEvent[] {
  switch (event.type) {
    case 'barePoint':
    case 'scoreAdjustment':
    case 'setEnd':
      return [setRallyOutcome(openRally, 'replay'), event];
    case 'rotationFix':
      return [event, changeRallyServe(openRally, event)];
    default:
      return [event, openRally];
  }
}

export function applyCourtAction(
  log: MatchLog,
  set: SetState,
  action: CourtAction,
  {ids}: ActionEnvironment,
): ActionResult {
  const event = createEvent(ids.createId(), action, set, log.match.rules);
  if (typeof event === 'string') {
    return event;
  }
  const openRally = findOpenRally(set);
  const events = openRally
    ? [...set.log.events.slice(0, -1), ...orderWithOpenRally(event, openRally)]
    : [...set.log.events, event];
  return replaceSet(log, {...set.log, events});
}
