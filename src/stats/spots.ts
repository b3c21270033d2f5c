import type {TouchResult} from 'types/analysis';
import type {Spot} from 'types/rally';
import {findZone} from 'rules/zones';

import type {SpotRecord} from './totals';

/** A blocked attack has no spot. */
export const SPOT_RESULTS = ['point', 'inPlay', 'error'] as const;
export type SpotResult = (typeof SPOT_RESULTS)[number];

export interface ChartSpot extends Spot {
  result: TouchResult;
}

/** An omitted field matches every spot. */
export interface SpotFilter extends Pick<SpotRecord, 'team' | 'skill'> {
  playerKey?: string;
  rotation?: number;
  result?: SpotResult;
  /** Null selects the balls that are out of bounds. */
  zone?: number | null;
}

export function filterSpots(
  spots: readonly SpotRecord[],
  {team, skill, playerKey, rotation, result, zone}: SpotFilter,
): SpotRecord[] {
  return spots.filter(
    spot =>
      spot.team === team &&
      spot.skill === skill &&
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
  for (const spot of spots) {
    const zone = findZone(spot);
    counts.set(zone, (counts.get(zone) ?? 0) + 1);
  }
  return counts;
}
