import {UNKNOWN_PLAYER_ID} from 'types/rally';
import {formatPlayer} from 'formatting/names';
import {translate} from 'i18n';
import type {PlayerMetric} from 'stats/metrics';
import type {PlayerCounts} from 'stats/playerCounts';
import {
  PLAYER_STATISTICS,
  TEAM_STATISTICS,
  type PlayerStatisticId,
} from 'stats/playerStatistics';
import type {Report} from 'stats/report';

import {
  buildCell,
  buildTotalRow,
  describeColumn,
  type ReportCell,
  type ReportTable,
} from './reportTable';

interface LabeledCounts {
  key: string;
  label: string;
  counts: PlayerCounts;
}

export interface PlayerTableOptions {
  title: string;
  source: PlayerMetric['source'];
  columnIds: readonly PlayerStatisticId[];
  includesRow: (counts: PlayerCounts) => boolean;
}

/** `playerKey` is a key of `Totals.opponents`. */
export function formatOpponentKey(playerKey: string): string {
  return playerKey === UNKNOWN_PLAYER_ID
    ? translate('reports.unknownOpponent')
    : translate('reports.opponentNumber', {number: playerKey});
}

/** In jersey order, with the Team or Unknown row last. */
export function listPlayerCounts(
  {boxScore, totals}: Report,
  source: PlayerMetric['source'],
): LabeledCounts[] {
  if (source === 'opponents') {
    // Integer keys enumerate in ascending order, before any other key.
    return Object.entries(totals.opponents).map(([key, counts]) => ({
      key,
      label: formatOpponentKey(key),
      counts,
    }));
  }
  return [
    ...boxScore.rows.map(({player, counts}) => ({
      key: player.id,
      label: formatPlayer(player),
      counts,
    })),
    {
      key: UNKNOWN_PLAYER_ID,
      label: translate('common.team'),
      counts: boxScore.team,
    },
  ];
}

/** A row's key is its player's id or the opponent's tagged number. */
export function buildPlayerTable(
  report: Report,
  {title, source, columnIds, includesRow}: PlayerTableOptions,
): ReportTable {
  const total =
    source === 'players' ? report.boxScore.total : report.boxScore.opponent;

  function buildCells(
    rowKey: string | null,
    counts: PlayerCounts,
  ): ReportCell[] {
    const statistics = rowKey === null ? TEAM_STATISTICS : PLAYER_STATISTICS;
    return columnIds.map(statisticId =>
      buildCell(
        statistics[statisticId](counts, total),
        // Sets played come from line-ups, not from rallies.
        statisticId === 'setsPlayed' ? null : {source, rowKey, statisticId},
      ),
    );
  }

  const rows = listPlayerCounts(report, source)
    .filter(({counts}) => includesRow(counts))
    .map(({key, label, counts}) => ({
      key,
      label,
      cells: buildCells(key, counts),
    }));
  return {
    title,
    rowHeading: translate('reports.rowHeadings.player'),
    columns: columnIds.map(describeColumn),
    rows: rows.filter(({key}) => key !== UNKNOWN_PLAYER_ID),
    footerRows: [
      ...rows.filter(({key}) => key === UNKNOWN_PLAYER_ID),
      buildTotalRow(buildCells(null, total)),
    ],
  };
}
