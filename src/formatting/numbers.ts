import {roundRatio, type Ratio} from 'stats/ratios';

export const UNDEFINED_RATIO_TEXT = '—';

export function formatDecimal(ratio: Ratio, decimalCount: number): string {
  const scale = 10 ** decimalCount;
  const scaled = roundRatio(ratio, scale);
  return scaled === null
    ? UNDEFINED_RATIO_TEXT
    : (scaled / scale).toFixed(decimalCount);
}

/** ".300", "-.125" or "1.000". */
export function formatEfficiency(ratio: Ratio): string {
  return formatDecimal(ratio, 3).replace(/^(-?)0\./, '$1.');
}

export function formatPercentage(ratio: Ratio): string {
  const percentage = roundRatio(ratio, 100);
  return percentage === null ? UNDEFINED_RATIO_TEXT : `${percentage}%`;
}

export function formatScore(usScore: number, themScore: number): string {
  return `${usScore}–${themScore}`;
}
