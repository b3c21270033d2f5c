import type {ClassifiedTouch, TouchResult} from 'types/analysis';
import {UNKNOWN_PLAYER_ID, type PassRating, type Rally} from 'types/rally';
import {acceptsSpot} from 'rules/rally/annotations';

import {
  createPlayerCounts,
  type AttackCounts,
  type PlayerCounts,
  type RatingCounts,
} from './playerCounts';
import type {Totals} from './totals';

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
  for (let earlierIndex = index; earlierIndex > 0; earlierIndex -= 1) {
    if (touches[earlierIndex]?.team === servingTeam) {
      return false;
    }
  }
  return true;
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

function countReception(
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

function countAttackResult(counts: AttackCounts, result: TouchResult): void {
  counts.attempts += 1;
  if (result === 'point') {
    counts.kills += 1;
  } else if (result === 'error' || result === 'blocked') {
    counts.errors += 1;
  }
}

function countAttack(
  counts: PlayerCounts,
  result: TouchResult,
  touches: readonly ClassifiedTouch[],
  index: number,
  rally: Rally,
): void {
  countAttackResult(counts.attack, result);
  if (result === 'blocked') {
    counts.attacksBlocked += 1;
  }
  if (rally.endingOnly) {
    return;
  }
  countAttackResult(
    isFirstBall(touches, index)
      ? counts.receptionAttack
      : counts.transitionAttack,
    result,
  );
  if (touches[index - 1]?.kind === 'set') {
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
  } else if (kind === 'set' || kind === 'pass') {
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

export function countTouches(
  {players, opponents, spots}: Totals,
  rally: Rally,
  touches: readonly ClassifiedTouch[],
): void {
  touches.forEach((touch, index) => {
    const {team, result, x, y} = touch;
    if (result === 'dead') {
      return;
    }
    const isOurs = team === 'us';
    const playerKey = isOurs
      ? touch.playerId
      : (touch.opponentNumber?.toString() ?? UNKNOWN_PLAYER_ID);
    const table = isOurs ? players : opponents;
    const counts = (table[playerKey] ??= createPlayerCounts());
    countSkill(counts, touch, touches, rally);
    if (touch.isAssist) {
      counts.assists += 1;
    }
    if (touch.isAttackAttempt) {
      countAttack(counts, result, touches, index, rally);
    }
    if (x !== null && y !== null && acceptsSpot(touch)) {
      const skill = touch.kind === 'serve' ? 'serve' : 'attack';
      spots[team][skill].push({
        playerKey,
        result,
        rotation: rally.rotation,
        x,
        y,
      });
    }
  });
}
