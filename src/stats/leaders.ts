import type {Player} from 'types/player';

import {countObservations, getMeasureValue, type Measure} from './measures';
import {PLAYER_STATISTICS} from './playerStatistics';
import type {BoxScoreRow, Report} from './report';

/** The statistics that have a season leader and that head a player's page. */
export const KEY_STATISTIC_IDS = [
  'points',
  'kills',
  'efficiency',
  'aces',
  'serveAverage',
  'passAverage',
  'assists',
  'digs',
  'blocks',
] as const;
export type KeyStatisticId = (typeof KEY_STATISTIC_IDS)[number];

const MIN_QUALIFYING_ATTEMPTS = 10;

export interface Leader extends BoxScoreRow {
  statisticId: KeyStatisticId;
  measure: Measure;
  tiedPlayers: Player[];
  /** The attempts or rated balls needed to lead in a ratio; null for a count. */
  minAttempts: number | null;
}

function findLeader(
  {boxScore, totals}: Report,
  statisticId: KeyStatisticId,
): Leader | null {
  // One attempt for each of the team's sets, so that the minimum grows with the season.
  const minRatioAttempts = Math.max(MIN_QUALIFYING_ATTEMPTS, totals.setCount);
  const [best, ...others] = boxScore.rows
    .flatMap(row => {
      const measure = PLAYER_STATISTICS[statisticId](
        row.counts,
        boxScore.total,
      );
      const value = getMeasureValue(measure);
      const minAttempts = measure.kind === 'count' ? null : minRatioAttempts;
      return value !== null && countObservations(measure) >= (minAttempts ?? 0)
        ? [{row, measure, value, minAttempts}]
        : [];
    })
    .sort((left, right) => right.value - left.value);
  if (best === undefined || countObservations(best.measure) === 0) {
    return null;
  }
  const {row, measure, minAttempts} = best;
  const tiedPlayers = others
    .filter(({value}) => value === best.value)
    .map(other => other.row.player);
  return {...row, statisticId, measure, tiedPlayers, minAttempts};
}

/** A statistic in which nobody qualifies has no entry. */
export function listLeaders(report: Report): Leader[] {
  return KEY_STATISTIC_IDS.flatMap(
    statisticId => findLeader(report, statisticId) ?? [],
  );
}
