import type {SetSummary} from 'types/match';
import {translate} from 'i18n';

import {formatScore} from './numbers';

/** "25–20", or "Won" or "Lost" for a set that has a winner and no score. */
export function formatSetSummary({us, them, winner}: SetSummary): string {
  return winner !== null && us + them === 0
    ? translate(`volleyball.results.${winner === 'us' ? 'win' : 'loss'}`)
    : formatScore(us, them);
}

/** "25–20, Lost, 15–9". */
export function formatSetSummaries(sets: readonly SetSummary[]): string {
  return sets.map(formatSetSummary).join(', ');
}
