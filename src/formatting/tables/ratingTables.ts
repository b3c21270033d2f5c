import {PASS_RATINGS} from 'types/rally';
import {translate} from 'i18n';
import {getFullyRecordedAttack} from 'stats/ratios';
import type {Report} from 'stats/report';
import {measureSideOutRate} from 'stats/rotationStatistics';

import {buildPlayerTable} from './playerTable';
import {buildCell, describeColumn, type ReportTable} from './reportTable';

export function buildPassRatingTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.passRatings'),
    source: 'players',
    columnIds: [
      'passAverage',
      'passesRated3',
      'passesRated2',
      'passesRated1',
      'passesRated0',
    ],
    includesRow: ({receptions}) => receptions > 0,
  });
}

export function buildServeRatingTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.serveRatings'),
    source: 'players',
    columnIds: [
      'serveAverage',
      'servesRated4',
      'servesRated3',
      'servesRated2',
      'servesRated1',
      'servesRated0',
    ],
    includesRow: ({serveAttempts}) => serveAttempts > 0,
  });
}

export function buildSideOutByPassTable({totals}: Report): ReportTable {
  return {
    title: translate('reports.tables.sideOutsByPassRating'),
    rowHeading: translate('reports.rowHeadings.pass'),
    columns: [describeColumn('sideOutRate')],
    rows: [...PASS_RATINGS].reverse().map(rating => ({
      key: String(rating),
      label: translate('reports.rowLabels.sideOutsByPassRating', {
        number: rating,
      }),
      cells: [
        buildCell(measureSideOutRate(totals.sideOutsByPassRating[rating]), {
          source: 'sideOutsByPassRating',
          rowKey: rating,
        }),
      ],
    })),
    footerRows: [],
  };
}

export function buildAttackPhaseTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.attackPhases'),
    source: 'players',
    columnIds: ['receptionEfficiency', 'transitionEfficiency'],
    includesRow: counts => getFullyRecordedAttack(counts).attempts > 0,
  });
}

export function buildSetDistributionTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.setDistribution'),
    source: 'players',
    columnIds: ['setShare'],
    includesRow: ({setsReceived}) => setsReceived > 0,
  });
}
