import type {Match} from 'types/match';
import type {SetLog, Side} from 'types/set';
import type {SetSnapshot} from 'types/state';

import {isDecidingSet} from './scoring';

export function getOtherSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

export function getNextSetSide(match: Match, currentSide: Side): Side {
  return match.switchSides ? getOtherSide(currentSide) : currentSide;
}

/** Sides are changed while the deciding set's leader has `sideChangeScore` or more, so a corrected score corrects them too. */
export function applySideChange(
  snapshot: SetSnapshot,
  set: SetLog,
  match: Match,
): SetSnapshot {
  const {sideChangeScore} = match.rules;
  const isChanged =
    match.switchSides &&
    sideChangeScore !== null &&
    Math.max(snapshot.usScore, snapshot.themScore) >= sideChangeScore &&
    isDecidingSet(match, set.index);
  const ourSide = isChanged ? getOtherSide(set.ourSide) : set.ourSide;
  return ourSide === snapshot.ourSide ? snapshot : {...snapshot, ourSide};
}
