import {translate} from 'i18n';
import {groupMatchesByOpponent} from 'stats/opponentGroups';
import {TEAM_STATISTICS} from 'stats/playerStatistics';
import type {Report} from 'stats/report';
import {sumPlayerCounts} from 'stats/sum';

import {buildPlayerTable, type PlayerTableOptions} from './playerTable';
import {
  buildCell,
  describeColumn,
  TOTAL_ROW_KEY,
  type ReportTable,
} from './reportTable';
import {sortRows} from './sortRows';

const COMPARISON_COLUMN_IDS = [
  'efficiency',
  'aces',
  'serveErrors',
  'blocks',
] as const;

/** Splits by tagged number only against a single opponent, since two teams' 11s are different players. */
function buildTaggedTable(
  report: Report,
  options: Omit<PlayerTableOptions, 'source'>,
): ReportTable {
  const table = buildPlayerTable(report, {...options, source: 'opponents'});
  const isSplit =
    table.rows.length > 0 &&
    groupMatchesByOpponent(report.matches).length === 1;
  return isSplit
    ? table
    : {
        ...table,
        rows: [],
        footerRows: table.footerRows.filter(({key}) => key === TOTAL_ROW_KEY),
      };
}

/** Has no efficiency: attacks kept in play are rarely tagged, so a hitter's would be inflated. */
export function buildOpponentAttackTable(report: Report): ReportTable {
  return buildTaggedTable(report, {
    title: translate('reports.tables.opponentAttack'),
    columnIds: ['kills', 'attackErrors', 'killShare'],
    includesRow: ({attack}) => attack.attempts > 0,
  });
}

export function buildOpponentServeTable(report: Report): ReportTable {
  return buildTaggedTable(report, {
    title: translate('reports.tables.opponentServe'),
    columnIds: ['serveAttempts', 'aces', 'serveErrors'],
    includesRow: ({serveAttempts}) => serveAttempts > 0,
  });
}

/** The most targeted passer comes first. */
export function buildServeTargetTable(report: Report): ReportTable {
  const table = buildPlayerTable(report, {
    title: translate('reports.tables.serveTargets'),
    source: 'players',
    columnIds: ['receptionShare', 'receptionErrors', 'passAverage'],
    includesRow: ({receptions}) => receptions > 0,
  });
  return {...table, rows: sortRows(table.rows, 0, 'descending')};
}

/** Holds the Total row alone, since blockers and passers are not tagged. */
export function buildOpponentErrorTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.opponentErrors'),
    source: 'opponents',
    columnIds: [
      'efficiency',
      'aces',
      'blocks',
      'attackErrors',
      'serveErrors',
      'receptionErrors',
    ],
    includesRow: () => false,
  });
}

/** One row for each opponent of a season, keyed by `OpponentGroup.key`. */
export function buildOpponentComparisonTable(report: Report): ReportTable {
  return {
    title: translate('reports.tables.opponentComparison'),
    rowHeading: translate('volleyball.opponent'),
    columns: COMPARISON_COLUMN_IDS.map(describeColumn),
    rows: groupMatchesByOpponent(report.matches).map(({key, name, matches}) => {
      const counts = sumPlayerCounts(
        matches.flatMap(({totals}) => Object.values(totals.opponents)),
      );
      const matchIds = matches.map(({state}) => state.log.match.id);
      return {
        key,
        label: name || translate('volleyball.opponent'),
        cells: COMPARISON_COLUMN_IDS.map(statisticId =>
          buildCell(TEAM_STATISTICS[statisticId](counts, counts), {
            source: 'opponents',
            rowKey: null,
            statisticId,
            matchIds,
          }),
        ),
      };
    }),
    footerRows: [],
  };
}
