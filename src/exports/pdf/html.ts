import escapeHtml from 'escape-html';

import type {Team} from 'types/rally';
import {PRINT_COURT_PALETTE} from 'configuration/courtPalettes';
import {
  buildCourtChartSvg,
  buildMarkerSvg,
  selectMarkedSpots,
  type CourtChartMode,
} from 'formatting/courtChartSvg';
import {listLegendEntries} from 'formatting/spots';
import type {ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';
import {getOtherTeam} from 'rules/scoring';
import type {Report} from 'stats/report';
import {filterSpots} from 'stats/spots';
import type {SpotSkill} from 'stats/totals';

/** The only way that text enters the document, so that all of it is escaped. */
export function renderText(
  tagName: string,
  text: string,
  className?: string,
): string {
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

/** Keeps `parts` together on one page. */
export function renderBlock(...parts: string[]): string {
  return `<div class="block">${parts.join('')}</div>`;
}

export function renderColumns(left: string, right: string): string {
  return `<div class="block columns"><div>${left}</div><div>${right}</div></div>`;
}

/** The counts behind a ratio get a column of their own, so that the ratios line up. */
export function renderTable({
  title,
  rowHeading,
  columns,
  rows,
  footerRows,
}: ReportTable): string {
  const allRows = [...rows, ...footerRows];
  const detailColumns = columns.map((_column, index) =>
    allRows.some(({cells}) => cells[index]?.detail),
  );
  const renderDetail = (detail: string | null, columnIndex: number): string =>
    detailColumns[columnIndex] ? renderText('td', detail ?? '', 'detail') : '';
  const headings = columns.map(
    ({abbreviation}, index) =>
      renderText('th', abbreviation) + renderDetail(null, index),
  );
  const bodyRows = allRows.map(row => {
    const cells = row.cells.map(
      ({text, detail}, index) =>
        renderText('td', text) + renderDetail(detail, index),
    );
    return `<tr${row === footerRows.at(-1) ? ' class="total"' : ''}><th>${renderText('div', row.label)}</th>${cells.join('')}</tr>`;
  });
  return `${renderText('h3', title)}<table><thead><tr>${renderText('th', rowHeading)}${headings.join('')}</tr></thead><tbody>${bodyRows.join('\n')}</tbody></table>`;
}

/** "K Kills · E Attack errors". */
export function renderAbbreviations({columns}: ReportTable): string {
  return `<p class="note">${columns.map(({abbreviation, name}) => `${renderText('b', abbreviation)} ${renderText('span', name)}`).join(' · ')}</p>`;
}

export function renderCourtChart(
  {totals}: Report,
  team: Team,
  skill: SpotSkill,
  mode: CourtChartMode,
): string {
  const spots = filterSpots(totals.spots, {team, skill});
  const title = renderText(
    'h3',
    translate(`exportFiles.pdf.charts.${team}.${skill}`, {total: spots.length}),
  );
  if (spots.length === 0) {
    return (
      title + renderText('p', translate('exportFiles.pdf.noSpots'), 'note')
    );
  }
  const chart = buildCourtChartSvg(spots, {
    half: getOtherTeam(team),
    mode,
    palette: PRINT_COURT_PALETTE,
  });
  const legend = listLegendEntries(selectMarkedSpots(spots, mode), skill).map(
    ({result, text}) =>
      `${buildMarkerSvg(result, PRINT_COURT_PALETTE)} ${renderText('span', text)}`,
  );
  return `${title}<div class="court">${chart}</div><p class="legend">${legend.join('')}</p>`;
}
