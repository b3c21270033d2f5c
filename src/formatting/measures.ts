import {translate} from 'i18n';
import type {Measure} from 'stats/measures';
import {
  countRatedBalls,
  getAttackEfficiency,
  getRatingAverage,
} from 'stats/ratios';

import {formatDecimal, formatEfficiency, formatPercentage} from './numbers';

export function formatMeasure(measure: Measure): string {
  switch (measure.kind) {
    case 'count':
      return String(measure.count);
    case 'difference':
      return `${measure.won > measure.lost ? '+' : ''}${measure.won - measure.lost}`;
    case 'efficiency':
      return formatEfficiency(getAttackEfficiency(measure.attack));
    case 'average':
      return formatDecimal(getRatingAverage(measure.ratings), 2);
    case 'perSet':
      return formatDecimal(measure.ratio, 2);
    case 'percentage':
    case 'share':
      return formatPercentage(measure.ratio);
  }
}

/** The counts behind a ratio, such as "6 of 10". Null for a count, and when there is nothing to divide by. */
export function formatMeasureCounts(measure: Measure): string | null {
  switch (measure.kind) {
    case 'count':
    case 'difference':
      return null;
    case 'efficiency':
      return measure.attack.attempts === 0
        ? null
        : translate('reports.counts.efficiency', {...measure.attack});
    case 'average':
      return measure.ballCount === 0
        ? null
        : translate('reports.counts.average', {
            ratedCount: countRatedBalls(measure.ratings),
            ballCount: measure.ballCount,
          });
    default:
      return measure.ratio.denominator === 0
        ? null
        : translate(
            measure.kind === 'perSet'
              ? 'reports.counts.perSet'
              : 'reports.counts.fraction',
            {...measure.ratio},
          );
  }
}
