import type {ClassifiedTouch} from 'types/analysis';
import {OPPONENT_ID, type Team, type Touch, type TouchKind} from 'types/rally';

export function createTouch(
  playerId: string,
  override: TouchKind | null = null,
  offsetMs: number = 0,
): Touch {
  return {
    playerId,
    override,
    rating: null,
    x: null,
    y: null,
    opponentNumber: null,
    offsetMs,
  };
}

export function appendImpliedTouch(
  touches: ClassifiedTouch[],
  playerId: string,
  kind: TouchKind,
): ClassifiedTouch {
  const previous = touches.at(-1);
  const team = playerId === OPPONENT_ID ? 'them' : 'us';
  const touch: ClassifiedTouch = {
    team,
    playerId,
    kind,
    result: 'inPlay',
    touchIndex: null,
    isReception:
      kind === 'pass' && previous?.kind === 'serve' && previous.team !== team,
    isAttackAttempt: kind === 'attack',
    isAssist: false,
    rating: null,
    x: null,
    y: null,
    opponentNumber: null,
    offsetMs: previous?.offsetMs ?? 0,
  };
  touches.push(touch);
  return touch;
}

/** The tap's override wins over `derivedKind`, except that a rally has only one serve. */
export function appendTappedTouch(
  touches: ClassifiedTouch[],
  tap: Touch,
  touchIndex: number,
  derivedKind: TouchKind,
): ClassifiedTouch {
  const kind =
    tap.override === null || tap.override === 'serve'
      ? derivedKind
      : tap.override;
  const touch = appendImpliedTouch(touches, tap.playerId, kind);
  touch.touchIndex = touchIndex;
  touch.rating = tap.rating;
  touch.x = tap.x;
  touch.y = tap.y;
  touch.opponentNumber = tap.opponentNumber;
  touch.offsetMs = tap.offsetMs;
  return touch;
}

/** Index of the team's last touch at or before `fromIndex`, or -1. */
export function findLastTouchIndex(
  touches: readonly ClassifiedTouch[],
  team: Team,
  fromIndex: number = touches.length - 1,
): number {
  let index = fromIndex;
  while (index >= 0 && touches[index]?.team !== team) {
    index -= 1;
  }
  return index;
}

/** True for the kinds that are meant to cross the net. */
export function isSentOver(kind: TouchKind): boolean {
  return kind === 'serve' || kind === 'attack' || kind === 'freeball';
}
