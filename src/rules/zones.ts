import type {Spot} from 'types/rally';

/** The 3×3 zone numbers of a half: rows from the net back, columns from its defenders' left. */
export const ZONE_GRID = [
  [4, 3, 2],
  [7, 8, 9],
  [5, 6, 1],
] as const;

export function getSpot({
  x,
  y,
}: {
  x: number | null;
  y: number | null;
}): Spot | null {
  return x === null || y === null ? null : {x, y};
}

export function isOutOfBounds({x, y}: Spot): boolean {
  return x < 0 || x > 1 || y < 0 || y > 1;
}

function getGridIndex(coordinate: number): 0 | 1 | 2 {
  if (coordinate < 1 / 3) {
    return 0;
  }
  return coordinate < 2 / 3 ? 1 : 2;
}

/** Null for a ball that is out of bounds. */
export function findZone(spot: Spot): number | null {
  return isOutOfBounds(spot)
    ? null
    : ZONE_GRID[getGridIndex(spot.y)][getGridIndex(spot.x)];
}
