import {
  measureCount,
  measureRatio,
  type Measure,
  type Statistic,
} from './measures';
import {getSideOutRate} from './ratios';
import type {RotationCounts, SideOutCounts} from './totals';

export function countPointsWon({
  sideOuts,
  servePoints,
}: RotationCounts): number {
  return sideOuts + servePoints;
}

function countPointsLost(counts: RotationCounts): number {
  return counts.receives + counts.serves - countPointsWon(counts);
}

export function measureSideOutRate(counts: SideOutCounts): Measure {
  return {kind: 'percentage', ratio: getSideOutRate(counts)};
}

export const ROTATION_STATISTIC_IDS = [
  'pointsWon',
  'pointsLost',
  'pointDifference',
  'sideOutRate',
  'firstBallSideOutRate',
  'servePointRate',
] as const;
export type RotationStatisticId = (typeof ROTATION_STATISTIC_IDS)[number];

export const ROTATION_STATISTICS: Record<
  RotationStatisticId,
  Statistic<RotationCounts>
> = {
  sideOutRate: measureSideOutRate,
  pointsWon: counts => measureCount(countPointsWon(counts)),
  pointsLost: counts => measureCount(countPointsLost(counts)),
  pointDifference: counts => ({
    kind: 'difference',
    won: countPointsWon(counts),
    lost: countPointsLost(counts),
  }),
  firstBallSideOutRate: ({firstBallSideOuts, fullyRecordedReceives}) =>
    measureRatio('percentage', firstBallSideOuts, fullyRecordedReceives),
  servePointRate: ({servePoints, serves}) =>
    measureRatio('percentage', servePoints, serves),
};
