import {formatShortDate} from 'formatting/dates';
import {translate} from 'i18n';
import type {PlayerCounts} from 'stats/playerCounts';
import type {Appearance} from 'stats/playerSeason';
import {
  PLAYER_STATISTICS,
  type PlayerStatisticId,
} from 'stats/playerStatistics';

import {
  buildCell,
  describeColumn,
  TOTAL_ROW_KEY,
  type ReportCell,
  type ReportTable,
} from './reportTable';

interface AppearanceTableOptions {
  playerId: string;
  appearances: readonly Appearance[];
  seasonCounts: PlayerCounts;
  columnIds: readonly PlayerStatisticId[];
}

export function buildPlayerCell(
  playerId: string,
  counts: PlayerCounts,
  statisticId: PlayerStatisticId,
  matchIds?: string[],
): ReportCell {
  return buildCell(
    PLAYER_STATISTICS[statisticId](counts, counts),
    statisticId === 'setsPlayed'
      ? null
      : {source: 'players', rowKey: playerId, statisticId, matchIds},
  );
}

/** One row for each of a player's matches, and a last row for the season. */
export function buildAppearanceTable({
  playerId,
  appearances,
  seasonCounts,
  columnIds,
}: AppearanceTableOptions): ReportTable {
  return {
    title: translate('playerReport.table.title'),
    rowHeading: translate('playerReport.table.match'),
    columns: columnIds.map(describeColumn),
    rows: appearances.map(({match, counts}) => ({
      key: match.id,
      label: translate('playerReport.table.rowLabel', {
        date: formatShortDate(match.date),
        opponent: match.opponent,
      }),
      cells: columnIds.map(statisticId =>
        buildPlayerCell(playerId, counts, statisticId, [match.id]),
      ),
    })),
    footerRows: [
      {
        key: TOTAL_ROW_KEY,
        label: translate('playerReport.table.season'),
        cells: columnIds.map(statisticId =>
          buildPlayerCell(playerId, seasonCounts, statisticId),
        ),
      },
    ],
  };
}
