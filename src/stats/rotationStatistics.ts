import {
  measureCount,
  measureRatio,
  type Measure,
  type Statistic,
} from './measures';
import {getSideOutRate} from './ratios';
import type {RotationCounts, SideOutCounts} from './totals';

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
  pointsWon: counts => measureCount(counts.pointsWon),
  pointsLost: counts => measureCount(counts.pointsLost),
  pointDifference: ({pointsWon, pointsLost}) => ({
    kind: 'difference',
    won: pointsWon,
    lost: pointsLost,
  }),
  firstBallSideOutRate: ({firstBallSideOuts, fullyRecordedReceives}) =>
    measureRatio('percentage', firstBallSideOuts, fullyRecordedReceives),
  servePointRate: ({servePoints, serves}) =>
    measureRatio('percentage', servePoints, serves),
};
