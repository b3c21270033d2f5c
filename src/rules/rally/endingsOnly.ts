import type {RallyContext} from 'types/analysis';
import type {Rally, TouchKind} from 'types/rally';

import {getTapRun} from './tapRun';

/** The likeliest error for the player's role. The other readings are one override away. */
function deriveErrorKind(
  playerId: string,
  firstHitKind: TouchKind,
  context: RallyContext,
): TouchKind {
  if (context.setterIds.includes(playerId)) {
    return 'set';
  }
  const isReceiver =
    firstHitKind === 'pass' && !context.frontRowIds.includes(playerId);
  return isReceiver || context.liberoIds.includes(playerId)
    ? firstHitKind
    : 'attack';
}

/** In an endings-only rally, a tap's kind is read backwards from the outcome. */
export function deriveEndingKind(
  rally: Rally,
  touchIndex: number,
  context: RallyContext,
): TouchKind {
  const {taps, ending} = getTapRun(rally, touchIndex);
  const tap = taps[0];
  const firstHitKind = rally.servingTeam === 'them' ? 'pass' : 'dig';
  if (ending === 'block') {
    return 'block';
  }
  if (ending === 'ace' || taps.length > 2) {
    return firstHitKind;
  }
  if (ending === 'opponentPoint') {
    return 'dig';
  }
  if (tap === undefined || taps.length > 1) {
    return 'set';
  }
  return ending === 'error'
    ? deriveErrorKind(tap.playerId, firstHitKind, context)
    : 'attack';
}
