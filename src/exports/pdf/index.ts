import type {MatchState} from 'types/state';
import {formatMatchDate} from 'formatting/dates';
import {formatTeamName} from 'formatting/names';
import {formatScore} from 'formatting/numbers';
import {describeReportBasis, listRecordingGaps} from 'formatting/reportBasis';
import {
  describeRecord,
  describeRecordScope,
  listSharedNames,
} from 'formatting/seasonReport';
import {joinDetails} from 'formatting/details';
import {formatSetSummaries} from 'formatting/setSummaries';
import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import {
  buildOpponentAttackTable,
  buildOpponentComparisonTable,
  buildOpponentErrorTable,
  buildOpponentServeTable,
  buildServeTargetTable,
} from 'formatting/tables/opponentTables';
import {buildPointsTable} from 'formatting/tables/pointsTable';
import {
  buildAttackPhaseTable,
  buildPassRatingTable,
  buildServeRatingTable,
  buildSetDistributionTable,
  buildSideOutByPassTable,
} from 'formatting/tables/ratingTables';
import type {ReportRow} from 'formatting/tables/reportTable';
import {buildRotationTable} from 'formatting/tables/rotationTable';
import {translate} from 'i18n';
import {getMatchResult} from 'rules/scoring';
import {summarizeSet} from 'rules/selectors';
import {BOX_SCORE_SUMMARY_IDS} from 'stats/boxScoreColumns';
import type {Report} from 'stats/report';
import {buildSeasonRecord} from 'stats/seasonRecord';

import {
  renderAbbreviations,
  renderBlock,
  renderColumns,
  renderCourtChart,
  renderTable,
  renderText,
} from './html';
import {STYLESHEET} from './stylesheet';
import {buildTeamTotalsTable} from './teamTotalsTable';

/** With more players than this, the first page needs tighter rows. */
const MAX_REGULAR_ROW_COUNT = 14;

export interface ReportHeading {
  title: string;
  result: string;
  details: string;
}

function describeMatchResult({status, setsWon, sets}: MatchState): string {
  const result = translate(
    status === 'final'
      ? `volleyball.results.${getMatchResult(setsWon)}`
      : 'exportFiles.pdf.inProgress',
  );
  return joinDetails([
    `${result} ${formatScore(setsWon.us, setsWon.them)}`,
    formatSetSummaries(sets.map(summarizeSet)),
  ]);
}

export function getReportHeading({
  scope,
  season,
  matches,
}: Report): ReportHeading {
  const team = formatTeamName(season);
  const state = matches[0]?.state;
  if (scope === 'season' || state === undefined) {
    const record = buildSeasonRecord(matches);
    const dates = [matches[0], matches.at(-1)].flatMap(match =>
      match ? [formatMatchDate(match.state.log.match.date)] : [],
    );
    return {
      title: joinDetails([team, season.name, ...listSharedNames(matches)]),
      result: describeRecord(record),
      details: joinDetails([
        [...new Set(dates)].join(' – '),
        describeRecordScope(record),
      ]),
    };
  }
  const {opponent, date, tournament} = state.log.match;
  return {
    title: translate('reports.basis.teams', {team, opponent}),
    result: describeMatchResult(state),
    details: joinDetails([formatMatchDate(date), tournament, season.name]),
  };
}

function renderFirstPage(report: Report): string {
  const {title, result, details} = getReportHeading(report);
  const table = buildBoxScoreTable(report, BOX_SCORE_SUMMARY_IDS);
  // The width goes to full names; the counts behind each ratio are on the Ratings page.
  const widenRow = ({key, label, cells}: ReportRow): ReportRow => {
    const player = report.players.find(({id}) => id === key);
    return {
      key,
      label: player ? `${player.jersey} ${player.name}` : label,
      cells: cells.map(cell => ({...cell, detail: null})),
    };
  };
  const rows = table.rows.map(widenRow);
  return [
    `<div class="first-page${rows.length > MAX_REGULAR_ROW_COUNT ? ' dense' : ''}">`,
    `<header>${renderText('h1', title)}${renderText('p', result, 'result')}${renderText('p', details)}</header>`,
    renderTable({...table, rows, footerRows: table.footerRows.map(widenRow)}),
    renderAbbreviations(table),
    renderColumns(
      renderTable(buildTeamTotalsTable(report)),
      renderTable(buildPointsTable(report)),
    ),
    renderText(
      'p',
      joinDetails([
        describeReportBasis(report),
        listRecordingGaps(report).join(' '),
        translate('exportFiles.pdf.credit'),
      ]),
      'note',
    ),
    '</div>',
  ].join('\n');
}

/** The heading stays on the page of the first part. */
function renderSection(
  title: string,
  [firstPart = '', ...laterParts]: string[],
): string {
  return [
    renderBlock(renderText('h2', title), firstPart),
    ...laterParts.map(part => renderBlock(part)),
  ].join('\n');
}

function listOpponentParts(report: Report): string[] {
  const errorTable = buildOpponentErrorTable(report);
  const comparisonTable = buildOpponentComparisonTable(report);
  return [
    renderColumns(
      renderCourtChart(report, 'them', 'attack', 'heatMap'),
      renderCourtChart(report, 'them', 'serve', 'heatMap'),
    ),
    renderTable({...errorTable, rowHeading: ''}) +
      renderAbbreviations(errorTable),
    // A tagged number identifies a player only within one opposing team.
    comparisonTable.rows.length > 1
      ? renderTable(comparisonTable)
      : renderColumns(
          renderTable(buildOpponentAttackTable(report)),
          renderTable(buildOpponentServeTable(report)),
        ),
    renderTable(buildServeTargetTable(report)),
  ];
}

/** A static document: the renderer captures it on load, so it has no scripts and no external resources. */
export function writeReportHtml(report: Report): string {
  return [
    `<!doctype html><html lang="en"><head><meta charset="utf-8">${renderText('title', getReportHeading(report).title)}<style>${STYLESHEET}</style></head><body>`,
    renderFirstPage(report),
    renderSection(translate('exportFiles.pdf.rotations'), [
      renderTable(buildRotationTable(report, 'rotations')),
      renderTable(buildRotationTable(report, 'setterZones')),
    ]),
    renderSection(translate('exportFiles.pdf.ratings'), [
      renderTable(buildPassRatingTable(report)),
      renderTable(buildServeRatingTable(report)),
      renderColumns(
        renderTable(buildSideOutByPassTable(report)),
        renderTable(buildSetDistributionTable(report)),
      ),
      renderTable(buildAttackPhaseTable(report)),
    ]),
    renderSection(
      translate('exportFiles.pdf.courtCharts'),
      (['serve', 'attack'] as const).map(skill =>
        renderColumns(
          renderCourtChart(report, 'us', skill, 'spots'),
          renderCourtChart(report, 'us', skill, 'heatMap'),
        ),
      ),
    ),
    renderSection(
      translate('exportFiles.pdf.opponent'),
      listOpponentParts(report),
    ),
    '</body></html>',
  ].join('\n');
}
