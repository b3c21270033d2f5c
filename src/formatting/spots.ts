import type {Team} from 'types/rally';
import {translate} from 'i18n';
import {
  countSpotsByZone,
  SPOT_RESULTS,
  type ChartSpot,
  type SpotResult,
} from 'stats/spots';
import type {SpotSkill} from 'stats/totals';

export interface LegendEntry {
  result: SpotResult;
  /** "Kill: 12". */
  text: string;
}

/** A null `zone` is out of bounds. */
export function formatZone(zone: number | null): string {
  return zone === null
    ? translate('volleyball.out')
    : translate('reports.court.zone', {zone});
}

export function formatZoneCount(zone: number | null, total: number): string {
  return translate('reports.court.labeledCount', {
    label: formatZone(zone),
    total,
  });
}

export function formatSpotResult(skill: SpotSkill, result: SpotResult): string {
  return translate(`reports.court.results.${skill}.${result}`);
}

/** One entry for each result that occurs in `spots`. */
export function listLegendEntries(
  spots: readonly ChartSpot[],
  skill: SpotSkill,
): LegendEntry[] {
  return SPOT_RESULTS.flatMap(result => {
    const total = spots.filter(spot => spot.result === result).length;
    const label = formatSpotResult(skill, result);
    return total === 0
      ? []
      : [
          {
            result,
            text: translate('reports.court.labeledCount', {label, total}),
          },
        ];
  });
}

/** "Their half. Zone 1: 2. Out: 1", with the highest count first. */
export function describeSpots(spots: readonly ChartSpot[], half: Team): string {
  const zoneCounts = [...countSpotsByZone(spots)]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([zone, count]) => formatZoneCount(zone, count));
  return [translate(`reports.court.halves.${half}`), ...zoneCounts].join('. ');
}
