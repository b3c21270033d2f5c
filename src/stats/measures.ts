import type {AttackCounts, RatingCounts} from './playerCounts';
import {
  countRatedBalls,
  createRatio,
  getAttackEfficiency,
  getRatingAverage,
  getRatioValue,
  type Ratio,
} from './ratios';

/** A 'percentage' divides by the subject's own attempts, and a 'share' by the team's. */
type RatioKind = 'percentage' | 'share' | 'perSet';

/** One number of a report, together with the counts that it is derived from. */
export type Measure =
  | {kind: 'count'; count: number}
  | {kind: 'difference'; won: number; lost: number}
  | {kind: RatioKind; ratio: Ratio}
  | {kind: 'efficiency'; attack: AttackCounts}
  | {kind: 'average'; ratings: RatingCounts; ballCount: number};

/** `total` is the sum of the table that `counts` is a row of. */
export type Statistic<Counts> = (counts: Counts, total: Counts) => Measure;

export function measureCount(count: number): Measure {
  return {kind: 'count', count};
}

export function measureRatio(
  kind: RatioKind,
  numerator: number,
  denominator: number,
): Measure {
  return {kind, ratio: createRatio(numerator, denominator)};
}

/** Unrounded; null for an undefined ratio. */
export function getMeasureValue(measure: Measure): number | null {
  switch (measure.kind) {
    case 'count':
      return measure.count;
    case 'difference':
      return measure.won - measure.lost;
    case 'efficiency':
      return getRatioValue(getAttackEfficiency(measure.attack));
    case 'average':
      return getRatioValue(getRatingAverage(measure.ratings));
    default:
      return getRatioValue(measure.ratio);
  }
}

/** The number of touches or rallies that contribute to `measure`. */
export function countObservations(measure: Measure): number {
  switch (measure.kind) {
    case 'count':
      return measure.count;
    case 'difference':
      return measure.won + measure.lost;
    case 'efficiency':
      return measure.attack.attempts;
    case 'average':
      return countRatedBalls(measure.ratings);
    case 'percentage':
      return measure.ratio.denominator;
    case 'share':
    case 'perSet':
      return measure.ratio.numerator;
  }
}
