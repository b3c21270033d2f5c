import type {SetEvent} from 'types/events';
import type {TeamCounts} from 'types/match';
import type {Team} from 'types/rally';
import type {SetState} from 'types/state';
import {getLastInsertionIndex} from 'rules/logPosition';
import {getOtherTeam} from 'rules/scoring';
import type {IdGenerator} from 'services/system';

import type {RepairAction} from './actions/types';

/** The result of a set that was played but not recorded. */
export interface SetResult {
  winner: Team;
  /** Null when only the winner is known. */
  score: TeamCounts | null;
}

function findEvent(
  set: SetState,
  type: SetEvent['type'],
): SetEvent | undefined {
  return set.log.events.find(event => event.type === type);
}

export function readSetResult(set: SetState): SetResult {
  const {usScore, themScore} = set.current;
  return {
    winner: set.winner ?? 'us',
    score: findEvent(set, 'scoreAdjustment')
      ? {us: usScore, them: themScore}
      : null,
  };
}

export function isSetResultConsistent({winner, score}: SetResult): boolean {
  return score === null || score[winner] > score[getOtherTeam(winner)];
}

/** The actions that give an unrecorded set this result. */
export function createSetResultActions(
  set: SetState,
  {winner, score}: SetResult,
  ids: IdGenerator,
): RepairAction[] {
  const setEnd = findEvent(set, 'setEnd');
  const previousScore = findEvent(set, 'scoreAdjustment');
  const actions: RepairAction[] = [];
  if (setEnd) {
    actions.push({
      type: 'replaceEvent',
      event: {type: 'setEnd', id: setEnd.id, winner},
    });
  }
  if (score) {
    actions.push({
      type: 'insertEvent',
      setIndex: set.log.index,
      eventIndex: getLastInsertionIndex(set),
      event: {
        type: 'scoreAdjustment',
        id: ids.createId(),
        usScore: score.us,
        themScore: score.them,
        servingTeam: winner,
        rotation: set.log.startRotation,
      },
    });
  }
  if (previousScore) {
    actions.push({type: 'deleteEvent', eventId: previousScore.id});
  }
  return actions;
}
