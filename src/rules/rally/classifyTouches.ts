import type {ClassifiedTouch, RallyContext} from 'types/analysis';
import {
  IMPLIED_SERVER_ID,
  OPPONENT_ID,
  type Rally,
  type Touch,
  type TouchKind,
} from 'types/rally';
import {isServeTapped} from 'rules/serving';

import {countLeadingBlocks, isWinningBlock} from './blocks';
import {deriveEndingKind} from './endingsOnly';
import {getTapRun, isSecondHitBy, type TapRun} from './tapRun';
import {appendImpliedTouch, appendTappedTouch, isSentOver} from './touches';

/** True when the ball crosses the net after the run's first tap. */
function crossesNetNext(
  {taps, ending}: TapRun,
  context: RallyContext,
): boolean {
  const nextTap = taps[1];
  if (nextTap === undefined) {
    return (
      ending === 'opponentTap' || ending === 'kill' || ending === 'blocked'
    );
  }
  if (nextTap.override === 'block' || nextTap.override === 'dig') {
    return true;
  }
  return (
    isSecondHitBy(taps[0]?.playerId, nextTap) ||
    (taps.length === 2 && isWinningBlock({taps: [nextTap], ending}, context))
  );
}

function deriveFirstHitKind(
  tap: Touch,
  incomingKind: TouchKind,
  run: TapRun,
  context: RallyContext,
): TouchKind {
  if (incomingKind === 'attack') {
    return 'dig';
  }
  if (
    incomingKind === 'serve' ||
    run.taps.length > 1 ||
    !context.frontRowIds.includes(tap.playerId)
  ) {
    return 'pass';
  }
  // Off their block a lone touch is usually a cover that drifted over; off a free ball it is a swing.
  const isSwing =
    incomingKind === 'block'
      ? run.ending === 'kill'
      : run.ending === 'error' || crossesNetNext(run, context);
  return isSwing ? 'attack' : 'pass';
}

function deriveOpponentKind(
  rally: Rally,
  touchIndex: number,
  previous: ClassifiedTouch,
): TouchKind {
  const remainingTapCount = rally.touches.length - touchIndex - 1;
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
  previous: ClassifiedTouch,
  tap: Touch,
  run: TapRun,
  context: RallyContext,
): boolean {
  const defendsAttack = tap.override === 'dig' || tap.override === 'block';
  if (previous.team === 'them') {
    // A winning block answers any ball but a serve, even one sent over freely.
    return isWinningBlock(run, context)
      ? previous.kind === 'serve'
      : previous.kind !== 'attack' && defendsAttack;
  }
  if (previous.kind === 'block') {
    return false;
  }
  return (
    defendsAttack ||
    isSentOver(previous.kind) ||
    isSecondHitBy(previous.playerId, tap) ||
    (run.taps.length === 1 && isWinningBlock(run, context))
  );
}

/** One unmarked tap between our attack and Blocked is a cover, not a second blocked hit. */
function isFailedCover(
  previous: ClassifiedTouch,
  {taps, ending}: TapRun,
): boolean {
  return (
    previous.kind === 'attack' &&
    ending === 'blocked' &&
    taps.length === 1 &&
    taps[0]?.override === null
  );
}

function appendServe(
  touches: ClassifiedTouch[],
  rally: Rally,
  context: RallyContext,
): ClassifiedTouch {
  const firstTap = rally.touches[0];
  if (
    firstTap === undefined ||
    !isServeTapped(rally, context.eligibleServerIds)
  ) {
    return appendImpliedTouch(
      touches,
      rally.servingTeam === 'us' ? context.impliedServerId : OPPONENT_ID,
      'serve',
    );
  }
  const serve = appendTappedTouch(touches, firstTap, 0, 'serve');
  if (serve.playerId === IMPLIED_SERVER_ID) {
    serve.playerId = context.impliedServerId;
  }
  return serve;
}

/**
 * Derives the kind of every tap from the whole rally, and adds the serve and
 * the opponent possessions that the taps imply. Results are left 'inPlay'.
 */
export function classifyTouches(
  rally: Rally,
  context: RallyContext,
): ClassifiedTouch[] {
  const touches: ClassifiedTouch[] = [];
  let previous = appendServe(touches, rally, context);
  let incomingKind: TouchKind = 'serve';
  let blocksEndIndex = 0;

  rally.touches.forEach((tap, touchIndex) => {
    if (touchIndex === previous.touchIndex) {
      return;
    }
    if (tap.playerId === OPPONENT_ID) {
      previous = appendTappedTouch(
        touches,
        tap,
        touchIndex,
        deriveOpponentKind(rally, touchIndex, previous),
      );
      return;
    }
    if (rally.endingOnly) {
      previous = appendTappedTouch(
        touches,
        tap,
        touchIndex,
        deriveEndingKind(rally, touchIndex, context),
      );
      return;
    }

    const run = getTapRun(rally, touchIndex);
    if (impliesOpponentPossession(previous, tap, run, context)) {
      const impliedKind = isFailedCover(previous, run) ? 'block' : 'attack';
      previous = appendImpliedTouch(touches, OPPONENT_ID, impliedKind);
    }
    if (previous.team === 'them') {
      incomingKind = previous.kind;
      blocksEndIndex =
        touchIndex + countLeadingBlocks(run, incomingKind, context);
    }

    let kind: TouchKind;
    if (touchIndex < blocksEndIndex) {
      kind = 'block';
    } else if (previous.team === 'them' || previous.kind === 'block') {
      kind = deriveFirstHitKind(tap, incomingKind, run, context);
    } else {
      kind =
        previous.kind === 'set' || crossesNetNext(run, context)
          ? 'attack'
          : 'set';
    }
    previous = appendTappedTouch(touches, tap, touchIndex, kind);
  });

  const endsOnOurHit = rally.outcome === 'kill' || rally.outcome === 'blocked';
  const hasOnlyOurServe = touches.length === 1 && previous.team === 'us';
  if (endsOnOurHit && hasOnlyOurServe && !rally.endingOnly) {
    appendImpliedTouch(touches, OPPONENT_ID, 'attack');
  }
  return touches;
}
