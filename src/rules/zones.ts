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

/** Null for a coordinate outside 0–1. */
function findGridIndex(coordinate: number): 0 | 1 | 2 | null {
  if (coordinate < 1 / 3) {
    return coordinate < 0 ? null : 0;
  }
  if (coordinate < 2 / 3) {
    return 1;
  }
  return coordinate > 1 ? null : 2;
}

/** Null for a ball that is out of bounds. */
export function findZone({x, y}: Spot): number | null {
  const row = findGridIndex(y);
  const column = findGridIndex(x);
  return row === null || column === null ? null : ZONE_GRID[row][column];
}

export function isOutOfBounds(spot: Spot): boolean {
  return findZone(spot) === null;
}
