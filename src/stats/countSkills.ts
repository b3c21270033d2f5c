import type {ClassifiedTouch, TouchResult} from 'types/analysis';
import {UNKNOWN_PLAYER_ID, type Rally} from 'types/rally';

import type {AttackCounts, PlayerCounts, RatingCounts} from './playerCounts';
import {getPassRating, getServeRating} from './touchRatings';

// Each function adds one touch to a player's counts. None takes a 'dead' touch.

function countRating(
  counts: RatingCounts,
  rating: number | null,
  isInPlay: boolean,
): void {
  if (isInPlay) {
    counts.inPlay += 1;
  }
  if (rating !== null) {
    const {byRating} = counts;
    byRating[rating] = (byRating[rating] ?? 0) + 1;
    counts.ratedInPlay += isInPlay ? 1 : 0;
  }
}

export function countServe(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  rally: Rally,
): void {
  const {result} = touch;
  counts.serveAttempts += 1;
  if (result === 'point') {
    counts.aces += 1;
  } else if (result === 'error') {
    counts.serveErrors += 1;
  }
  if (rally.pointTo === touch.team) {
    counts.servePoints += 1;
  }
  if (!rally.endingOnly) {
    countRating(
      counts.serveRatings,
      getServeRating(touch),
      result === 'inPlay',
    );
  }
}

export function countReception(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  rally: Rally,
): void {
  const isError = touch.result === 'error';
  if (isError) {
    counts.receptionErrors += 1;
  }
  // An ace for which no player is responsible is no attempt to pass.
  if (isError && touch.playerId === UNKNOWN_PLAYER_ID) {
    return;
  }
  counts.receptions += 1;
  if (!rally.endingOnly) {
    countRating(counts.passRatings, getPassRating(touch), !isError);
  }
}

function countAttackEnding(counts: AttackCounts, result: TouchResult): void {
  if (result === 'point') {
    counts.kills += 1;
  } else {
    counts.errors += 1;
  }
}

export function countAttack(
  counts: PlayerCounts,
  result: TouchResult,
  rally: Rally,
  isFirstBall: boolean,
  followsSet: boolean,
): void {
  const isEnding = result !== 'inPlay';
  counts.attack.attempts += 1;
  if (isEnding) {
    countAttackEnding(counts.attack, result);
    if (result === 'blocked') {
      counts.attacksBlocked += 1;
    }
  }
  if (rally.endingOnly) {
    return;
  }
  const phase = isFirstBall ? counts.receptionAttack : counts.transitionAttack;
  phase.attempts += 1;
  if (isEnding) {
    countAttackEnding(phase, result);
  }
  if (followsSet) {
    counts.setsReceived += 1;
  }
}

function countBlock(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
): void {
  if (touch.result === 'error') {
    counts.blockErrors += 1;
  } else if (touch.result === 'point') {
    const isShared = touches.some(
      other => other !== touch && other.result === 'point',
    );
    counts[isShared ? 'blockAssists' : 'soloBlocks'] += 1;
  }
}

function countDig(
  counts: PlayerCounts,
  result: TouchResult,
  rally: Rally,
): void {
  if (result === 'error') {
    counts.digErrors += 1;
  } else if (!rally.endingOnly) {
    // An endings-only rally records no opponent attack that a dig could answer.
    counts.digs += 1;
  }
}

/** Any touch but a serve, a reception or an attack. */
export function countBallControl(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
  rally: Rally,
): void {
  const {kind, result} = touch;
  if (kind === 'set' || kind === 'pass') {
    counts.setAttempts += kind === 'set' ? 1 : 0;
    if (result === 'error') {
      counts.ballHandlingErrors += 1;
    }
  } else if (kind === 'dig') {
    countDig(counts, result, rally);
  } else if (kind === 'block') {
    countBlock(counts, touch, touches);
  }
}
