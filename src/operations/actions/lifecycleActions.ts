import type {SetEvent} from 'types/events';
import type {MatchLog} from 'types/match';
import type {SetLog} from 'types/set';
import type {MatchState} from 'types/state';
import {pinLiberoTouches} from 'rules/repair';
import {isValidScore} from 'rules/scoring';
import {findLiveSet, findOpenRally} from 'rules/selectors';
import {checkSetSetup, extractSetSetup} from 'rules/setSetup';
import type {IdGenerator} from 'services/system';

import {removeLastSet, upsertEvent} from './logUpdates';
import type {
  ActionEnvironment,
  ActionResult,
  LifecycleAction,
  MatchChanges,
} from './types';

type SkipSetAction = Extract<LifecycleAction, {type: 'skipSet'}>;
type AddSetAction = Extract<LifecycleAction, {type: 'startSet' | 'skipSet'}>;

function createResultEvents(
  {setup, winner, score}: SkipSetAction,
  ids: IdGenerator,
): SetEvent[] {
  const setEnd: SetEvent = {type: 'setEnd', id: ids.createId(), winner};
  if (score === null) {
    return [setEnd];
  }
  return [
    {
      type: 'scoreAdjustment',
      id: ids.createId(),
      usScore: score.us,
      themScore: score.them,
      servingTeam: winner,
      rotation: setup.startRotation,
    },
    setEnd,
  ];
}

function addSet(
  state: MatchState,
  action: AddSetAction,
  ids: IdGenerator,
): ActionResult {
  const {match, sets} = state.log;
  if (state.status === 'final') {
    return 'matchFinished';
  }
  if (findLiveSet(state) !== null) {
    return 'setStillLive';
  }
  const isSkipped = action.type === 'skipSet';
  if (
    isSkipped &&
    action.score !== null &&
    !Object.values(action.score).every(isValidScore)
  ) {
    return 'invalidScore';
  }
  const set: SetLog = {
    ...extractSetSetup(action.setup),
    id: ids.createId(),
    matchId: match.id,
    index: sets.length,
    recorded: !isSkipped,
    events: isSkipped ? createResultEvents(action, ids) : [],
  };
  return (
    checkSetSetup(action.setup, match.rules) ?? {match, sets: [...sets, set]}
  );
}

function updateMatch(state: MatchState, changes: MatchChanges): MatchLog {
  const previous = state.log.match;
  const match = {...previous, ...changes};
  const sets =
    match.rules.liberoServes === previous.rules.liberoServes
      ? state.log.sets
      : state.sets.map(set => pinLiberoTouches(set, previous.rules));
  const liveSet = findLiveSet(state);
  const openRally = liveSet && findOpenRally(liveSet);
  const lastSet = sets.at(-1);
  const endsMatch = match.endedManually && !previous.endedManually;
  // A set that was lined up but never played must not count in sets played.
  if (endsMatch && lastSet?.events.length === 0) {
    return removeLastSet({match, sets}) ?? {match, sets};
  }
  // A change of recording mode applies to the rally in progress too.
  return lastSet && openRally && match.endingsOnly !== previous.endingsOnly
    ? upsertEvent({match, sets}, lastSet, {
        ...openRally,
        endingOnly: match.endingsOnly,
      })
    : {match, sets};
}

export function applyLifecycleAction(
  state: MatchState,
  action: LifecycleAction,
  {clock, ids}: ActionEnvironment,
): ActionResult {
  switch (action.type) {
    case 'startSet':
    case 'skipSet':
      return addSet(state, action, ids);
    case 'startVideoClock':
      return updateMatch(state, {
        videoEnabled: true,
        videoStartAt: new Date(clock.getTime()).toISOString(),
      });
    case 'updateMatch':
      return updateMatch(state, action.changes);
  }
}
