import type {
  ClassifiedTouch,
  RallyAnalysis,
  RallyContext,
} from 'types/analysis';
import {OPPONENT_ID, type Rally, type Touch, type TouchKind} from 'types/rally';

import {countLeadingBlocks, findWinningBlockIndex} from './blocks';
import {deriveEndingKind} from './endingsOnly';
import {getTapRun, isSecondHitBy} from './tapRun';
import {appendImpliedTouch, createClassifiedTouch, isSentOver} from './touches';

/** A dig or a block answers an opponent attack. */
function isDefense(kind: TouchKind): boolean {
  return kind === 'dig' || kind === 'block';
}

/** True when our tap at `index` cannot be in the same possession as the hit by `previousPlayerId`. */
function startsPossession(
  rally: Rally,
  index: number,
  tap: Touch,
  previousPlayerId: string,
  winningBlockIndex: number,
): boolean {
  return (
    (tap.override !== null && isDefense(tap.override)) ||
    isSecondHitBy(previousPlayerId, tap) ||
    (index >= winningBlockIndex && index === rally.touches.length - 1)
  );
}

/** True when the ball crosses the net after our tap at `index`. */
function crossesNetNext(
  rally: Rally,
  index: number,
  tap: Touch,
  winningBlockIndex: number,
): boolean {
  const nextTap = rally.touches[index + 1];
  if (nextTap === undefined) {
    return rally.outcome === 'kill' || rally.outcome === 'blocked';
  }
  return (
    nextTap.playerId === OPPONENT_ID ||
    startsPossession(rally, index + 1, nextTap, tap.playerId, winningBlockIndex)
  );
}

function deriveFirstHitKind(
  rally: Rally,
  index: number,
  tap: Touch,
  incomingKind: TouchKind,
  winningBlockIndex: number,
  context: RallyContext,
): TouchKind {
  if (incomingKind === 'attack') {
    return 'dig';
  }
  if (incomingKind === 'serve' || !context.frontRowIds.includes(tap.playerId)) {
    return 'pass';
  }
  const {taps, ending} = getTapRun(rally, index);
  // Off their block a lone touch is usually a cover that drifted over; off a free ball it is a swing.
  const isSwing =
    incomingKind === 'block'
      ? ending === 'kill'
      : ending === 'error' ||
        crossesNetNext(rally, index, tap, winningBlockIndex);
  return taps.length === 1 && isSwing ? 'attack' : 'pass';
}

function deriveOpponentKind(
  rally: Rally,
  index: number,
  previous: ClassifiedTouch,
): TouchKind {
  const remainingTapCount = rally.touches.length - index - 1;
  if (previous.team === 'them' || remainingTapCount > 1) {
    return 'attack';
  }
  if (previous.kind === 'serve') {
    return rally.outcome === 'ace' ? 'pass' : 'attack';
  }
  if (
    rally.outcome === 'blocked' &&
    (remainingTapCount === 0 || previous.kind === 'attack') &&
    previous.kind !== 'block'
  ) {
    return 'block';
  }
  return rally.outcome === 'kill' && remainingTapCount === 0 ? 'dig' : 'attack';
}

/** True when an untapped opponent possession must lie between `previous` and `tap`. */
function impliesOpponentPossession(
  rally: Rally,
  index: number,
  tap: Touch,
  previous: ClassifiedTouch,
  winningBlockIndex: number,
): boolean {
  const {team, kind} = previous;
  if (team === 'us') {
    return (
      kind !== 'block' &&
      (isSentOver(kind) ||
        startsPossession(
          rally,
          index,
          tap,
          previous.playerId,
          winningBlockIndex,
        ))
    );
  }
  if (kind === 'attack') {
    return false;
  }
  // A winning block answers any ball but a serve, even one sent over freely.
  return index >= winningBlockIndex
    ? kind === 'serve'
    : tap.override !== null && isDefense(tap.override);
}

/** One unmarked tap between our attack and Blocked is a cover, not a second blocked hit. */
function deriveImpliedKind(
  rally: Rally,
  index: number,
  previous: ClassifiedTouch,
): TouchKind {
  const {taps, ending} = getTapRun(rally, index);
  const isFailedCover =
    previous.kind === 'attack' &&
    ending === 'blocked' &&
    taps.length === 1 &&
    taps[0]?.override === null;
  return isFailedCover ? 'block' : 'attack';
}

/**
 * Appends to `touches` every tap after the serve, with its kind derived from the whole
 * rally, and the opponent possessions that the taps imply. Results are left 'inPlay'.
 */
export function classifyTouches({
  rally,
  context,
  touches,
}: RallyAnalysis): void {
  const {touches: taps, outcome, endingOnly} = rally;
  const serve = touches[0];
  const winningBlockIndex = findWinningBlockIndex(rally, context);
  let previous = serve;
  let incomingKind: TouchKind = 'serve';
  let blocksEndIndex = 0;

  let index = serve.touchIndex === null ? 0 : 1;
  let tap = taps[index];
  while (tap !== undefined) {
    let kind: TouchKind;
    if (tap.playerId === OPPONENT_ID) {
      kind = deriveOpponentKind(rally, index, previous);
    } else if (endingOnly) {
      kind = deriveEndingKind(rally, index, context);
    } else {
      if (
        impliesOpponentPossession(
          rally,
          index,
          tap,
          previous,
          winningBlockIndex,
        )
      ) {
        const impliedKind = deriveImpliedKind(rally, index, previous);
        previous = appendImpliedTouch(touches, OPPONENT_ID, impliedKind);
      }
      const followsOpponent = previous.team === 'them';
      if (followsOpponent) {
        incomingKind = previous.kind;
        blocksEndIndex =
          index >= winningBlockIndex
            ? taps.length
            : index +
              countLeadingBlocks(rally, index, tap, incomingKind, context);
      }
      if (index < blocksEndIndex) {
        kind = 'block';
      } else if (followsOpponent || previous.kind === 'block') {
        kind = deriveFirstHitKind(
          rally,
          index,
          tap,
          incomingKind,
          winningBlockIndex,
          context,
        );
      } else {
        kind =
          previous.kind === 'set' ||
          crossesNetNext(rally, index, tap, winningBlockIndex)
            ? 'attack'
            : 'set';
      }
    }
    previous = createClassifiedTouch(tap, index, kind, previous);
    touches.push(previous);
    index += 1;
    tap = taps[index];
  }

  const hasOnlyOurServe = previous === serve && serve.team === 'us';
  if (
    hasOnlyOurServe &&
    !endingOnly &&
    (outcome === 'kill' || outcome === 'blocked')
  ) {
    appendImpliedTouch(touches, OPPONENT_ID, 'attack');
  }
}
