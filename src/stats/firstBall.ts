import type {ClassifiedTouch} from 'types/analysis';
import type {Team} from 'types/rally';
import {getOtherTeam} from 'rules/scoring';

/** The index after the receiving team's first possession, or "first ball". */
export function findTransitionIndex(
  touches: readonly ClassifiedTouch[],
  servingTeam: Team,
): number {
  const receivingTeam = getOtherTeam(servingTeam);
  let index = 1;
  while (touches[index]?.team === receivingTeam) {
    index += 1;
  }
  return index;
}
