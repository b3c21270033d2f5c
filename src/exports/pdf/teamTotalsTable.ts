import {TEAMS} from 'types/rally';
import {describeTeamColumn} from 'formatting/tables/pointsTable';
import {
  buildCell,
  describeColumn,
  type ReportTable,
} from 'formatting/tables/reportTable';
import {translate} from 'i18n';
import {TEAM_STATISTICS} from 'stats/playerStatistics';
import type {Report} from 'stats/report';

/** The opponent's sets and digs are never tapped, so they have no row. */
const STATISTIC_IDS = [
  'kills',
  'attackErrors',
  'attackAttempts',
  'efficiency',
  'aces',
  'serveErrors',
  'blocks',
] as const;

export function buildTeamTotalsTable({boxScore}: Report): ReportTable {
  return {
    title: translate('exportFiles.pdf.teamTotals'),
    rowHeading: '',
    columns: TEAMS.map(describeTeamColumn),
    rows: STATISTIC_IDS.map(id => ({
      key: id,
      label: describeColumn(id).name,
      cells: [boxScore.total, boxScore.opponent].map(counts => ({
        ...buildCell(TEAM_STATISTICS[id](counts, counts), null),
        detail: null,
      })),
    })),
    footerRows: [],
  };
}
