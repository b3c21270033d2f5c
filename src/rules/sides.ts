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

/** Changes sides once in the deciding set, when the leader first reaches `sideChangeScore`. */
export function applySideChange(
  snapshot: SetSnapshot,
  set: SetLog,
  match: Match,
): SetSnapshot {
  const {sideChangeScore} = match.rules;
  const isChangeDue =
    match.switchSides &&
    sideChangeScore !== null &&
    snapshot.ourSide === set.ourSide &&
    Math.max(snapshot.usScore, snapshot.themScore) >= sideChangeScore &&
    isDecidingSet(match, set.index);
  return isChangeDue
    ? {...snapshot, ourSide: getOtherSide(set.ourSide)}
    : snapshot;
}
