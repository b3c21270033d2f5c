import type {Refusal} from 'types/refusal';
import type {MatchState} from 'types/state';
import {foldMatch} from 'rules/foldMatch';
import {findAdjustableSet, findLiveSet} from 'rules/selectors';

import {alignVideo} from './alignVideo';
import {applyAnnotationAction} from './annotationActions';
import {applyCourtAction} from './courtActions';
import {applyLifecycleAction} from './lifecycleActions';
import {applyRallyAction} from './rallyActions';
import {applyRepairAction} from './repairActions';
import type {ActionEnvironment, ActionResult, MatchAction} from './types';

function updateLog(
  state: MatchState,
  action: MatchAction,
  environment: ActionEnvironment,
): ActionResult {
  const liveSet = findLiveSet(state);
  switch (action.type) {
    case 'recordTouch':
    case 'recordOutcome':
      return liveSet
        ? applyRallyAction(state.log, liveSet, action, environment)
        : 'noLiveSet';
    case 'ratePass':
    case 'markSpot':
    case 'toggleSentFree':
    case 'annotateTouch':
      return applyAnnotationAction(state, action);
    case 'substitutePlayer':
    case 'recordTimeout':
    case 'changeLibero':
    case 'fixRotation':
    case 'awardPoint':
    case 'endSet':
      return liveSet
        ? applyCourtAction(state.log, liveSet, action, environment)
        : 'noLiveSet';
    case 'adjustScore': {
      const set = findAdjustableSet(state);
      return set
        ? applyCourtAction(state.log, set, action, environment)
        : 'noLiveSet';
    }
    case 'startSet':
    case 'skipSet':
    case 'startVideoClock':
    case 'updateMatch':
      return applyLifecycleAction(state, action, environment);
    case 'alignVideo':
      return alignVideo(state, action);
    case 'replaceEvent':
    case 'insertEvent':
    case 'deleteEvent':
    case 'deleteLastSet':
    case 'correctSetSetup':
    case 'rerotateSet':
      return applyRepairAction(state, action);
  }
}

/** Stores nothing, so it also previews an action. */
export function applyAction(
  state: MatchState,
  action: MatchAction,
  environment: ActionEnvironment,
): MatchState | Refusal {
  const result = updateLog(state, action, environment);
  return typeof result === 'string' ? result : foldMatch(result, state);
}

/** Applies all of `actions`, or returns the first refusal. */
export function applyActions(
  state: MatchState,
  actions: readonly MatchAction[],
  environment: ActionEnvironment,
): MatchState | Refusal {
  let current = state;
  for (const action of actions) {
    const result = applyAction(current, action, environment);
    if (typeof result === 'string') {
      return result;
    }
    current = result;
  }
  return current;
}
