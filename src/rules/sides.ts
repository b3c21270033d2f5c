import type {Match} from 'types/match';
import type {SetLog, Side} from 'types/set';
import type {SetSnapshot} from 'types/state';

import {isDecidingSet} from './scoring';
import {updateSnapshot} from './snapshot';

export function getOtherSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

export function getNextSetSide(match: Match, currentSide: Side): Side {
  return match.switchSides ? getOtherSide(currentSide) : currentSide;
}

/** The leader's score at which sides change during the set; null when they do not. */
export function findSideChangeScore(
  match: Match,
  setIndex: number,
): number | null {
  return match.switchSides && isDecidingSet(match, setIndex)
    ? match.rules.sideChangeScore
    : null;
}

/** Sides are changed while the leader has `sideChangeScore` or more, so a corrected score corrects them too. */
export function applySideChange(
  snapshot: SetSnapshot,
  set: SetLog,
  sideChangeScore: number,
): SetSnapshot {
  const isChanged =
    Math.max(snapshot.usScore, snapshot.themScore) >= sideChangeScore;
  const ourSide = isChanged ? getOtherSide(set.ourSide) : set.ourSide;
  return ourSide === snapshot.ourSide
    ? snapshot
    : updateSnapshot(snapshot, {ourSide});
}
