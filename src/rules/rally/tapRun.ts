import {
  OPPONENT_ID,
  UNKNOWN_PLAYER_ID,
  type Rally,
  type Touch,
} from 'types/rally';

/** Our consecutive taps, from the one being classified up to the next opponent tap. */
export interface TapRun {
  taps: readonly Touch[];
  /** What follows the taps: an opponent tap, the outcome, or nothing yet (null). */
  ending: 'opponentTap' | Rally['outcome'];
}

export function getTapRun(
  {touches, outcome}: Rally,
  startIndex: number,
): TapRun {
  let endIndex = startIndex;
  while (
    endIndex < touches.length &&
    touches[endIndex]?.playerId !== OPPONENT_ID
  ) {
    endIndex += 1;
  }
  return {
    taps: touches.slice(startIndex, endIndex),
    ending: endIndex < touches.length ? 'opponentTap' : outcome,
  };
}

/** A player cannot hit twice in a row, so the opponent played the ball in between. */
export function isSecondHitBy(
  playerId: string | undefined,
  tap: Touch,
): boolean {
  return tap.playerId === playerId && playerId !== UNKNOWN_PLAYER_ID;
}
