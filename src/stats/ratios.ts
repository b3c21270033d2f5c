import type {AttackCounts, PlayerCounts, RatingCounts} from './playerCounts';
import type {SideOutCounts} from './totals';

/** Kept undivided so that it can be shown beside its counts and rounded in integers. */
export interface Ratio {
  numerator: number;
  /** 0 means that the ratio is undefined. */
  denominator: number;
}

export function createRatio(numerator: number, denominator: number): Ratio {
  return {numerator, denominator};
}

export function getRatioValue({numerator, denominator}: Ratio): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

/** The ratio times `scale`, rounded half away from zero without floating-point error. */
export function roundRatio(
  {numerator, denominator}: Ratio,
  scale: number,
): number | null {
  if (denominator === 0) {
    return null;
  }
  const magnitude = Math.floor(
    (2 * Math.abs(numerator) * scale + denominator) / (2 * denominator),
  );
  return numerator < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function getAttackEfficiency({
  kills,
  errors,
  attempts,
}: AttackCounts): Ratio {
  return createRatio(kills - errors, attempts);
}

/** Leaves out endings-only rallies, whose attacks kept in play were never tapped. */
export function getFullyRecordedAttack({
  receptionAttack,
  transitionAttack,
}: PlayerCounts): AttackCounts {
  return {
    kills: receptionAttack.kills + transitionAttack.kills,
    errors: receptionAttack.errors + transitionAttack.errors,
    attempts: receptionAttack.attempts + transitionAttack.attempts,
  };
}

export function countRatedBalls({byRating}: RatingCounts): number {
  return byRating.reduce((sum, count) => sum + count, 0);
}

/** Aces and errors rate themselves, so the average is undefined unless half of the other balls were rated. */
export function getRatingAverage(counts: RatingCounts): Ratio {
  if (counts.ratedInPlay * 2 < counts.inPlay) {
    return createRatio(0, 0);
  }
  const ratingSum = counts.byRating.reduce(
    (sum, count, rating) => sum + rating * count,
    0,
  );
  return createRatio(ratingSum, countRatedBalls(counts));
}

export function getSideOutRate({sideOuts, receives}: SideOutCounts): Ratio {
  return createRatio(sideOuts, receives);
}

export function countPlayerBlocks({
  soloBlocks,
  blockAssists,
}: PlayerCounts): number {
  return soloBlocks + blockAssists;
}

export function countTeamBlocks({
  soloBlocks,
  blockAssists,
}: PlayerCounts): number {
  return soloBlocks + blockAssists / 2;
}

export function countPoints(counts: PlayerCounts): number {
  return counts.attack.kills + counts.aces + countTeamBlocks(counts);
}
