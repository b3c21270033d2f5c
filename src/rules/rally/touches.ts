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

/** The tap's override wins over `derivedKind`, except that a rally has only one serve. */
export function createClassifiedTouch(
  tap: Touch,
  touchIndex: number | null,
  derivedKind: TouchKind,
  previous: ClassifiedTouch | undefined,
): ClassifiedTouch {
  const {playerId, override} = tap;
  const team = playerId === OPPONENT_ID ? 'them' : 'us';
  const kind =
    override === null || override === 'serve' ? derivedKind : override;
  const touch: ClassifiedTouch = {
    team,
    playerId,
    kind,
    result: 'inPlay',
    tap,
    touchIndex,
    isReception: false,
    isAttackAttempt: false,
    isAssist: false,
  };
  if (kind === 'attack') {
    touch.isAttackAttempt = true;
  } else if (kind === 'pass') {
    touch.isReception = previous?.kind === 'serve' && previous.team !== team;
  }
  return touch;
}

export function createImpliedTouch(
  playerId: string,
  kind: TouchKind,
  previous: ClassifiedTouch | undefined,
): ClassifiedTouch {
  const tap = createTouch(playerId, null, previous?.tap.offsetMs);
  return createClassifiedTouch(tap, null, kind, previous);
}

export function appendImpliedTouch(
  touches: ClassifiedTouch[],
  playerId: string,
  kind: TouchKind,
): ClassifiedTouch {
  const touch = createImpliedTouch(playerId, kind, touches.at(-1));
  touches.push(touch);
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
