import {RALLY_CAUSES} from 'types/analysis';
import {TEAMS, type Team} from 'types/rally';
import {translate} from 'i18n';
import {measureCount} from 'stats/measures';
import type {Report} from 'stats/report';
import {SCORE_PARTS, type ScorePart} from 'stats/totals';

import {
  buildCell,
  buildTotalRow,
  type ReportCell,
  type ReportColumn,
  type ReportTable,
} from './reportTable';

export function describeTeamColumn(team: Team): ReportColumn {
  return {
    id: team,
    abbreviation: translate(`reports.pointColumns.${team}.abbreviation`),
    name: translate(`reports.pointColumns.${team}.name`),
    explanation: translate('reports.pointColumns.explanation'),
  };
}

/** Each team's points by cause, ours first. A cause by which neither team scored has no row. */
export function buildPointsTable({totals: {points}}: Report): ReportTable {
  function buildPointCell(team: Team, rowKey: ScorePart | null): ReportCell {
    const sumPoints = (causes: readonly ScorePart[]): number =>
      causes
        .filter(cause => rowKey === null || cause === rowKey)
        .reduce((sum, cause) => sum + points[team][cause], 0);
    return buildCell(
      measureCount(sumPoints(SCORE_PARTS)),
      sumPoints(RALLY_CAUSES) > 0 ? {source: 'points', team, rowKey} : null,
    );
  }

  return {
    title: translate('reports.tables.points'),
    rowHeading: translate('reports.rowHeadings.cause'),
    columns: TEAMS.map(describeTeamColumn),
    rows: SCORE_PARTS.filter(cause =>
      TEAMS.some(team => points[team][cause] !== 0),
    ).map(cause => ({
      key: cause,
      label: translate(`reports.causes.${cause}`),
      cells: TEAMS.map(team => buildPointCell(team, cause)),
    })),
    footerRows: [buildTotalRow(TEAMS.map(team => buildPointCell(team, null)))],
  };
}
