import type {TouchResult} from 'types/analysis';
import type {Spot, Team} from 'types/rally';
import {findZone} from 'rules/zones';

import type {SpotRecord, SpotSkill, Totals} from './totals';

/** A blocked attack has no spot. */
export const SPOT_RESULTS = ['point', 'inPlay', 'error'] as const;
export type SpotResult = (typeof SPOT_RESULTS)[number];

export interface ChartSpot extends Spot {
  result: TouchResult;
}

/** An omitted field matches every spot. */
export interface SpotFilter {
  team: Team;
  skill: SpotSkill;
  playerKey?: string;
  rotation?: number;
  result?: SpotResult;
  /** Null selects the balls that are out of bounds. */
  zone?: number | null;
}

export function filterSpots(
  spots: Totals['spots'],
  {team, skill, ...criteria}: SpotFilter,
): readonly SpotRecord[] {
  if (Object.keys(criteria).length === 0) {
    return spots[team][skill];
  }
  const {playerKey, rotation, result, zone} = criteria;
  return spots[team][skill].filter(
    spot =>
      (playerKey === undefined || spot.playerKey === playerKey) &&
      (rotation === undefined || spot.rotation === rotation) &&
      (result === undefined || spot.result === result) &&
      (zone === undefined || findZone(spot) === zone),
  );
}

/** The key null holds the balls that are out of bounds. A zone without spots has no entry. */
export function countSpotsByZone(
  spots: readonly Spot[],
): Map<number | null, number> {
  const counts = new Map<number | null, number>();
  spots.forEach(spot => {
    const zone = findZone(spot);
    counts.set(zone, (counts.get(zone) ?? 0) + 1);
  });
  return counts;
}
