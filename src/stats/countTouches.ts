import type {ClassifiedTouch} from 'types/analysis';
import {UNKNOWN_PLAYER_ID, type PassRating, type Rally} from 'types/rally';
import {acceptsSpot} from 'rules/rally/annotations';

import {
  createPlayerCounts,
  type AttackCounts,
  type PlayerCounts,
  type RatingCounts,
} from './playerCounts';
import {getOrCreateCounts, type Totals} from './totals';

const ACE_RATING = 4;

export function getPassRating({
  result,
  rating,
}: ClassifiedTouch): PassRating | null {
  return result === 'error' ? 0 : rating;
}

export function getServeRating({
  result,
  rating,
}: ClassifiedTouch): number | null {
  if (result === 'point') {
    return ACE_RATING;
  }
  if (result === 'error') {
    return 0;
  }
  return rating === null ? null : ACE_RATING - rating;
}

/** True when the touch at `index` belongs to the receiving team's first possession. */
export function isFirstBall(
  touches: readonly ClassifiedTouch[],
  index: number,
): boolean {
  const servingTeam = touches[0]?.team;
  return touches.every(
    (touch, otherIndex) =>
      otherIndex === 0 || otherIndex > index || touch.team !== servingTeam,
  );
}

function countRating(
  counts: RatingCounts,
  rating: number | null,
  isInPlay: boolean,
): void {
  if (rating !== null) {
    counts.byRating[rating] = (counts.byRating[rating] ?? 0) + 1;
  }
  if (isInPlay) {
    counts.inPlay += 1;
    counts.ratedInPlay += rating === null ? 0 : 1;
  }
}

function countServe(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  rally: Rally,
): void {
  counts.serveAttempts += 1;
  counts.aces += touch.result === 'point' ? 1 : 0;
  counts.serveErrors += touch.result === 'error' ? 1 : 0;
  counts.servePoints += rally.pointTo === touch.team ? 1 : 0;
  if (!rally.endingOnly) {
    countRating(
      counts.serveRatings,
      getServeRating(touch),
      touch.result === 'inPlay',
    );
  }
}

function countReception(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  rally: Rally,
): void {
  counts.receptionErrors += touch.result === 'error' ? 1 : 0;
  // An ace for which no player is responsible is no attempt to pass.
  if (touch.result === 'error' && touch.playerId === UNKNOWN_PLAYER_ID) {
    return;
  }
  counts.receptions += 1;
  if (!rally.endingOnly) {
    countRating(
      counts.passRatings,
      getPassRating(touch),
      touch.result !== 'error',
    );
  }
}

function countAttackResult(
  counts: AttackCounts,
  {result}: ClassifiedTouch,
): void {
  counts.attempts += 1;
  counts.kills += result === 'point' ? 1 : 0;
  counts.errors += result === 'error' || result === 'blocked' ? 1 : 0;
}

function countAttack(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
  rally: Rally,
): void {
  countAttackResult(counts.attack, touch);
  counts.attacksBlocked += touch.result === 'blocked' ? 1 : 0;
  if (!rally.endingOnly) {
    const index = touches.indexOf(touch);
    countAttackResult(
      isFirstBall(touches, index)
        ? counts.receptionAttack
        : counts.transitionAttack,
      touch,
    );
    counts.setsReceived += touches[index - 1]?.kind === 'set' ? 1 : 0;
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

function countSkill(
  counts: PlayerCounts,
  touch: ClassifiedTouch,
  touches: readonly ClassifiedTouch[],
  rally: Rally,
): void {
  const {kind, result} = touch;
  if (touch.isReception) {
    countReception(counts, touch, rally);
  } else if (kind === 'serve') {
    countServe(counts, touch, rally);
  } else if (kind === 'block') {
    countBlock(counts, touch, touches);
  } else if (kind === 'dig' && result === 'error') {
    counts.digErrors += 1;
  } else if (kind === 'dig') {
    // An endings-only rally records no opponent attack that a dig could answer.
    counts.digs += rally.endingOnly ? 0 : 1;
  } else if (kind === 'set' || kind === 'pass') {
    counts.setAttempts += kind === 'set' ? 1 : 0;
    counts.ballHandlingErrors += result === 'error' ? 1 : 0;
  }
}

export function countTouches(
  totals: Totals,
  rally: Rally,
  touches: readonly ClassifiedTouch[],
): void {
  for (const touch of touches) {
    const {team, result, x, y} = touch;
    if (result === 'dead') {
      continue;
    }
    const playerKey =
      team === 'us'
        ? touch.playerId
        : String(touch.opponentNumber ?? UNKNOWN_PLAYER_ID);
    const counts = getOrCreateCounts(
      team === 'us' ? totals.players : totals.opponents,
      playerKey,
      createPlayerCounts,
    );
    countSkill(counts, touch, touches, rally);
    counts.assists += touch.isAssist ? 1 : 0;
    if (touch.isAttackAttempt) {
      countAttack(counts, touch, touches, rally);
    }
    if (x !== null && y !== null && acceptsSpot(touch)) {
      const skill = touch.kind === 'serve' ? 'serve' : 'attack';
      totals.spots.push({
        rallyId: rally.id,
        team,
        skill,
        playerKey,
        result,
        rotation: rally.rotation,
        x,
        y,
      });
    }
  }
}
