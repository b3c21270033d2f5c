import type {PassRating, Team} from 'types/rally';

import type {AnalyzedRally, AnalyzedSet} from './analyzeMatch';
import {countRallies} from './countRallies';
import {countObservations, type Statistic} from './measures';
import {PLAYER_STATISTICS, type PlayerStatisticId} from './playerStatistics';
import {
  ROTATION_STATISTICS,
  type RotationStatisticId,
} from './rotationStatistics';
import {filterSpots, type SpotFilter} from './spots';
import {createTotals, type ScorePart, type Totals} from './totals';

export interface PlayerMetric {
  source: 'players' | 'opponents';
  rowKey: string | null;
  statisticId: PlayerStatisticId;
}

export interface RotationMetric {
  source: 'rotations' | 'setterZones';
  rowKey: number | null;
  statisticId: RotationStatisticId;
}

/** `source` names a field of `Totals`, and a null `rowKey` selects all of its rows. */
type CountedMetric =
  | PlayerMetric
  | RotationMetric
  | {source: 'sideOutsByPassRating'; rowKey: PassRating}
  | {source: 'points'; team: Team; rowKey: ScorePart | null}
  | {source: 'spots'; filter: SpotFilter};

interface RunMetric {
  source: 'run';
  team: Team;
  eventIds: string[];
}

/** Identifies one number of a report. `matchIds` narrows it to some of the report's matches. */
export type Metric = (CountedMetric | RunMetric) & {matchIds?: string[]};

function selectRows<Key extends string | number, Row>(
  table: Record<Key, Row>,
  rowKey: Key | null,
): Row[] {
  if (rowKey === null) {
    return Object.values(table);
  }
  return rowKey in table ? [table[rowKey]] : [];
}

function isObservedInRows<Counts>(
  statistic: Statistic<Counts>,
  rows: Counts[],
): boolean {
  return rows.some(counts => countObservations(statistic(counts, counts)) > 0);
}

function hasObservations(totals: Totals, metric: CountedMetric): boolean {
  switch (metric.source) {
    case 'players':
    case 'opponents':
      return isObservedInRows(
        PLAYER_STATISTICS[metric.statisticId],
        selectRows(totals[metric.source], metric.rowKey),
      );
    case 'rotations':
    case 'setterZones':
      return isObservedInRows(
        ROTATION_STATISTICS[metric.statisticId],
        selectRows(totals[metric.source], metric.rowKey),
      );
    case 'sideOutsByPassRating':
      return totals.sideOutsByPassRating[metric.rowKey].receives > 0;
    case 'points':
      return selectRows(totals.points[metric.team], metric.rowKey).some(
        count => count > 0,
      );
    case 'spots':
      return filterSpots(totals.spots, metric.filter).length > 0;
  }
}

/** Runs the report's own counters on `rally` alone, so a rally list always agrees with its number. */
function contributesToMetric(rally: AnalyzedRally, metric: Metric): boolean {
  if (metric.source === 'run') {
    return metric.eventIds.includes(rally.entry.event.id);
  }
  const totals = createTotals();
  countRallies(totals, [rally.analysis]);
  return hasObservations(totals, metric);
}

export function findMetricRallies(
  sets: readonly AnalyzedSet[],
  metric: Metric,
): AnalyzedRally[] {
  return sets.flatMap(({rallies}) =>
    rallies.filter(rally => contributesToMetric(rally, metric)),
  );
}
