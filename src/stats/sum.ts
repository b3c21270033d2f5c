import {createPlayerCounts, type PlayerCounts} from './playerCounts';
import {
  createRotationCounts,
  createTotals,
  type RotationCounts,
  type Totals,
} from './totals';

/** Adds numbers, concatenates arrays and descends into objects, so a new counter needs no summing code. */
function addCounts(target: object, source: object): void {
  const targetFields = target as Record<string, unknown>;
  const sourceFields = source as Record<string, unknown>;
  for (const key of Object.keys(sourceFields)) {
    const value = sourceFields[key];
    if (typeof value === 'number') {
      targetFields[key] =
        ((targetFields[key] as number | undefined) ?? 0) + value;
    } else if (Array.isArray(value)) {
      const items = (targetFields[key] ??= []) as unknown[];
      value.forEach(item => items.push(item));
    } else {
      addCounts((targetFields[key] ??= {}) as object, value as object);
    }
  }
}

function sumCounts<Counts extends object>(
  sum: Counts,
  parts: readonly Counts[],
): Counts {
  parts.forEach(part => addCounts(sum, part));
  return sum;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  return sumCounts(createTotals(), parts);
}

export function sumPlayerCounts(parts: readonly PlayerCounts[]): PlayerCounts {
  return sumCounts(createPlayerCounts(), parts);
}

export function sumRotationCounts(
  parts: readonly RotationCounts[],
): RotationCounts {
  return sumCounts(createRotationCounts(), parts);
}
