import type {RallyAnalysis} from 'types/analysis';
import type {MatchState, RallyEntry, SetState} from 'types/state';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {
  annotateTouch,
  findFreeBallTargetIndex,
  findRatingTargetIndex,
  findSpotTargetIndex,
  type TouchChanges,
} from 'rules/rally/annotations';
import {
  findPromptedRallyEntry,
  isRallyEntry,
  locateEvent,
} from 'rules/selectors';

import {upsertEvent} from './logUpdates';
import type {ActionResult, AnnotationAction} from './types';

interface Annotation {
  targetIndex: number | null;
  changes: TouchChanges;
}

function findTargetRally(
  state: MatchState,
  action: AnnotationAction,
): {set: SetState; entry: RallyEntry} | null {
  if (action.type === 'annotateTouch') {
    const location = locateEvent(state, action.rallyId);
    return location && isRallyEntry(location.entry)
      ? {set: location.set, entry: location.entry}
      : null;
  }
  const set = state.sets.at(-1);
  const entry = set && findPromptedRallyEntry(set);
  return entry ? {set, entry} : null;
}

function resolveAnnotation(
  action: AnnotationAction,
  analysis: RallyAnalysis,
): Annotation {
  switch (action.type) {
    case 'annotateTouch':
      return action;
    case 'ratePass':
      return {
        targetIndex: findRatingTargetIndex(analysis),
        changes: {rating: action.rating},
      };
    case 'markSpot':
      return {
        targetIndex: findSpotTargetIndex(analysis),
        changes: action.spot,
      };
    case 'toggleSentFree': {
      const targetIndex = findFreeBallTargetIndex(analysis);
      const isMarked =
        targetIndex !== null &&
        analysis.touches[targetIndex]?.kind === 'freeball';
      return {targetIndex, changes: {override: isMarked ? null : 'freeball'}};
    }
  }
}

export function applyAnnotationAction(
  state: MatchState,
  action: AnnotationAction,
): ActionResult {
  const target = findTargetRally(state, action);
  if (target === null) {
    return 'targetNotFound';
  }
  const {set, entry} = target;
  const analysis = analyzeRallyEntry(entry, set.log, state.log.match.rules);
  const {targetIndex, changes} = resolveAnnotation(action, analysis);
  const rally =
    targetIndex === null ? null : annotateTouch(analysis, targetIndex, changes);
  return rally ? upsertEvent(state.log, set.log, rally) : 'targetNotFound';
}
