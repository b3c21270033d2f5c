import type {ClassifiedTouch, RallyAnalysis} from 'types/analysis';
import {UNKNOWN_PLAYER_ID, type Rally} from 'types/rally';
import {acceptsSpot} from 'rules/rally/annotations';

import {
  countAttack,
  countBallControl,
  countReception,
  countServe,
} from './countSkills';
import {findTransitionIndex} from './firstBall';
import {createPlayerCounts} from './playerCounts';
import type {Totals} from './totals';
import {getPassRating} from './touchRatings';

function countSideOutByPassRating(
  totals: Totals,
  reception: ClassifiedTouch,
  rally: Rally,
): void {
  const rating = getPassRating(reception);
  if (rating !== null && reception.team === 'us' && !rally.endingOnly) {
    const counts = totals.sideOutsByPassRating[rating];
    counts.receives += 1;
    counts.sideOuts += rally.pointTo === 'us' ? 1 : 0;
  }
}

/** Credits each touch of a scored rally to its player. */
export function countTouches(
  totals: Totals,
  {rally, touches}: RallyAnalysis,
): void {
  const {players, opponents, spots} = totals;
  const transitionIndex = findTransitionIndex(touches, rally.servingTeam);
  touches.forEach((touch, index) => {
    const {kind, result, tap} = touch;
    if (result === 'dead') {
      return;
    }
    const isOurs = touch.team === 'us';
    const playerKey = isOurs
      ? touch.playerId
      : (tap.opponentNumber?.toString() ?? UNKNOWN_PLAYER_ID);
    const table = isOurs ? players : opponents;
    const counts = (table[playerKey] ??= createPlayerCounts());

    if (touch.isReception) {
      countReception(counts, touch, rally);
      countSideOutByPassRating(totals, touch, rally);
    } else if (kind === 'serve') {
      countServe(counts, touch, rally);
    } else if (kind !== 'attack') {
      countBallControl(counts, touch, touches, rally);
    }
    if (touch.isAssist) {
      counts.assists += 1;
    }
    if (touch.isAttackAttempt) {
      const isFirstBall = index < transitionIndex;
      const followsSet = touches[index - 1]?.kind === 'set';
      countAttack(counts, result, rally, isFirstBall, followsSet);
    }
    const {x, y} = tap;
    if (x !== null && y !== null && acceptsSpot(touch)) {
      const teamSpots = isOurs ? spots.us : spots.them;
      const records = kind === 'serve' ? teamSpots.serve : teamSpots.attack;
      records.push({playerKey, result, rotation: rally.rotation, x, y});
    }
  });
}
