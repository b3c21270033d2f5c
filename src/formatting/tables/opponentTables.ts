import {translate} from 'i18n';
import type {Report} from 'stats/report';

import {buildPlayerTable} from './playerTable';
import type {ReportTable} from './reportTable';

export function buildOpponentAttackTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.opponentAttack'),
    source: 'opponents',
    columnIds: ['kills', 'attackErrors', 'attackAttempts', 'efficiency'],
    includesRow: ({attack}) => attack.attempts > 0,
  });
}

export function buildOpponentServeTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.opponentServe'),
    source: 'opponents',
    columnIds: ['serveAttempts', 'aces', 'serveErrors'],
    includesRow: ({serveAttempts}) => serveAttempts > 0,
  });
}

export function buildServeTargetTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.serveTargets'),
    source: 'players',
    columnIds: ['receptionShare', 'receptionErrors', 'passAverage'],
    includesRow: ({receptions}) => receptions > 0,
  });
}

/** Holds the Total row alone, since blockers and passers are not tagged. */
export function buildOpponentErrorTable(report: Report): ReportTable {
  return buildPlayerTable(report, {
    title: translate('reports.tables.opponentErrors'),
    source: 'opponents',
    columnIds: [
      'blocks',
      'attackErrors',
      'serveErrors',
      'receptionErrors',
      'ballHandlingErrors',
    ],
    includesRow: () => false,
  });
}
