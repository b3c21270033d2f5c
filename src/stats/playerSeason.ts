import type {Match} from 'types/match';

import type {AnalyzedMatch} from './analyzeMatch';
import {getMeasureValue, type Measure} from './measures';
import {createPlayerCounts, type PlayerCounts} from './playerCounts';
import {PLAYER_STATISTICS, type PlayerStatisticId} from './playerStatistics';
import {sumPlayerCounts} from './sum';

/** One player's counts in one match. */
export interface Appearance {
  match: Match;
  counts: PlayerCounts;
}

export interface TrendPoint {
  match: Match;
  measure: Measure;
  /** Up to and including `match`: the mean per match of a count, or the ratio of the summed counts. */
  cumulativeValue: number | null;
}

/** Leaves out the matches that the player did not enter. */
export function listAppearances(
  matches: readonly AnalyzedMatch[],
  playerId: string,
): Appearance[] {
  return matches.flatMap(({state, totals}) => {
    const counts = totals.players[playerId];
    return counts ? [{match: state.log.match, counts}] : [];
  });
}

export function buildTrend(
  appearances: readonly Appearance[],
  statisticId: PlayerStatisticId,
): TrendPoint[] {
  const measureStatistic = PLAYER_STATISTICS[statisticId];
  let sum = createPlayerCounts();
  return appearances.map(({match, counts}, index) => {
    sum = sumPlayerCounts([sum, counts]);
    const cumulativeMeasure = measureStatistic(sum, sum);
    return {
      match,
      measure: measureStatistic(counts, counts),
      cumulativeValue:
        cumulativeMeasure.kind === 'count'
          ? cumulativeMeasure.count / (index + 1)
          : getMeasureValue(cumulativeMeasure),
    };
  });
}
