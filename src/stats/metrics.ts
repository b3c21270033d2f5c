import type {PassRating, Team} from 'types/rally';

import {countRally, type AnalyzedRally} from './countRally';
import {countObservations} from './measures';
import {PLAYER_STATISTICS, type PlayerStatisticId} from './playerStatistics';
import {
  ROTATION_STATISTICS,
  type RotationStatisticId,
} from './rotationStatistics';
import {filterSpots, type SpotFilter} from './spots';
import {sumPlayerCounts, sumRotationCounts} from './sum';
import {createTotals, type PointCause, type Totals} from './totals';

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

/**
 * Identifies one number of a report. `source` names a field of `Totals`, and a
 * null `rowKey` selects the sum of its rows.
 */
export type Metric =
  | PlayerMetric
  | RotationMetric
  | {source: 'sideOutsByPassRating'; rowKey: PassRating}
  | {source: 'points'; team: Team; rowKey: PointCause | null}
  | {source: 'spots'; filter: SpotFilter};

function selectRows<Key extends string | number, Row>(
  table: Record<Key, Row>,
  rowKey: Key | null,
): Row[] {
  if (rowKey === null) {
    return Object.values(table);
  }
  return rowKey in table ? [table[rowKey]] : [];
}

function hasObservations(totals: Totals, metric: Metric): boolean {
  switch (metric.source) {
    case 'players':
    case 'opponents': {
      const counts = sumPlayerCounts(
        selectRows(totals[metric.source], metric.rowKey),
      );
      const measure = PLAYER_STATISTICS[metric.statisticId](counts, counts);
      return countObservations(measure) > 0;
    }
    case 'rotations':
    case 'setterZones': {
      const counts = sumRotationCounts(
        selectRows(totals[metric.source], metric.rowKey),
      );
      const measure = ROTATION_STATISTICS[metric.statisticId](counts, counts);
      return countObservations(measure) > 0;
    }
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
export function contributesToMetric(
  rally: AnalyzedRally,
  metric: Metric,
): boolean {
  const totals = createTotals();
  countRally(totals, rally);
  return hasObservations(totals, metric);
}
