import type {Match} from 'types/match';
import type {MatchState, SetState} from 'types/state';
import {foldSet} from 'rules/foldSet';
import {listFormatEffects, type FormatEffect} from 'rules/formatEffects';
import {setRallyOutcome} from 'rules/outcomes';
import {findSetWinner} from 'rules/scoring';
import {findOpenRally} from 'rules/selectors';
import type {IdGenerator} from 'services/system';

import {applyActions} from './actions/applyAction';
import type {
  ActionEnvironment,
  MatchAction,
  MatchChanges,
} from './actions/types';

export interface MatchUpdate {
  changes: MatchChanges;
  /** Lets the new format rescore finished sets and reopen the last one. */
  includesFinishedSets: boolean;
}

export interface MatchUpdatePlan {
  actions: [MatchAction, ...MatchAction[]];
  effects: FormatEffect[];
}

function pinWinner({log, winner}: SetState, ids: IdGenerator): MatchAction {
  return {
    type: 'insertEvent',
    setIndex: log.index,
    eventIndex: log.events.length,
    event: {type: 'setEnd', id: ids.createId(), winner},
  };
}

function pinStartingScore(
  {log, scoring}: SetState,
  ids: IdGenerator,
): MatchAction {
  return {
    type: 'insertEvent',
    setIndex: log.index,
    eventIndex: 0,
    event: {
      type: 'scoreAdjustment',
      id: ids.createId(),
      usScore: scoring.startingScore,
      themScore: scoring.startingScore,
      servingTeam: log.firstServer,
      rotation: log.startRotation,
    },
  };
}

/** Scores are derived from the format, so a finished set needs events of its own to outlast a new one. */
function listPinActions(
  set: SetState,
  state: MatchState,
  {changes, includesFinishedSets}: MatchUpdate,
  ids: IdGenerator,
): MatchAction[] {
  const match = {...state.log.match, ...changes};
  const refoldedSet = foldSet(set.log, match);
  const {current: finalScore} = includesFinishedSets ? refoldedSet : set;
  const staysFinished =
    findSetWinner(finalScore, refoldedSet.scoring) !== null ||
    set.log.events.some(({type}) => type === 'setEnd');
  const mayReopen =
    includesFinishedSets && set === state.sets.at(-1) && !match.endedManually;
  // Only the starting score changes a score, and it moves both teams alike.
  const isRescored = refoldedSet.current.usScore !== set.current.usScore;
  const actions: MatchAction[] = [];
  if (!staysFinished && !mayReopen) {
    actions.push(pinWinner(set, ids));
  }
  if (!includesFinishedSets && isRescored) {
    actions.push(pinStartingScore(set, ids));
  }
  return actions;
}

/** A set that the new format ends has no rally in progress, so that one becomes a replay. */
function listVoidRallyActions(set: SetState, match: Match): MatchAction[] {
  const openRally = findOpenRally(set);
  return openRally && foldSet(set.log, match).status === 'final'
    ? [{type: 'replaceEvent', event: setRallyOutcome(openRally, 'replay')}]
    : [];
}

/** The actions that save `update`, and what they would do to sets and match. Changes nothing. */
export function planMatchUpdate(
  state: MatchState,
  update: MatchUpdate,
  environment: ActionEnvironment,
): MatchUpdatePlan {
  const match = {...state.log.match, ...update.changes};
  const actions: MatchUpdatePlan['actions'] = [
    {type: 'updateMatch', changes: update.changes},
    ...state.sets.flatMap(set =>
      set.status === 'final'
        ? listPinActions(set, state, update, environment.ids)
        : listVoidRallyActions(set, match),
    ),
  ];
  const result = applyActions(state, actions, environment);
  // A refusal is reported when the actions are dispatched.
  const effects =
    typeof result === 'string' ? [] : listFormatEffects(state, result);
  return {actions, effects};
}
