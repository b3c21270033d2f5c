import Papa from 'papaparse';

import {translate} from 'i18n';

import {normalizeCell, parseJersey} from './cells';
import {
  hasJerseyColumn,
  hasNameColumn,
  isHeading,
  type Columns,
  type Header,
} from './header';
import {parsePositions} from './positions';
import type {RosterReadResult, RosterRow} from './types';

const SUMMARY_LABEL_PATTERN =
  /^((team |grand )?totals?|glossary|unknown athlete):?$/i;
const STAFF_ROLE_PATTERN = /coach|manager|staff|non-?player/i;
const PLAYER_ROLE_PATTERN = /(^|[\s,/])player/i;
const AFFIRMATIVE_PATTERN = /^(y|yes|true|1|x)$/i;

function selectCells(
  cells: readonly string[],
  indexes: readonly number[],
): string[] {
  return indexes.map(index => cells[index] ?? '');
}

function readName(cells: readonly string[], columns: Columns): string {
  const [fullName = ''] = selectCells(cells, columns.fullName);
  const [firstName = ''] = selectCells(cells, columns.firstName);
  const [lastName = ''] = selectCells(cells, columns.lastName);
  if (lastName === '') {
    return fullName || firstName;
  }
  if (firstName !== '') {
    return `${firstName} ${lastName}`;
  }
  // Beside a last name column, "Name" holds either the whole name or only the first.
  return fullName.includes(lastName)
    ? fullName
    : `${fullName} ${lastName}`.trim();
}

function isStaffRow(cells: readonly string[], columns: Columns): boolean {
  return (
    selectCells(cells, columns.staffFlags).some(flag =>
      AFFIRMATIVE_PATTERN.test(flag),
    ) ||
    selectCells(cells, [...columns.roles, ...columns.positions]).some(
      role => STAFF_ROLE_PATTERN.test(role) && !PLAYER_ROLE_PATTERN.test(role),
    )
  );
}

/** Null for a row that is blank, repeats the header, or holds totals or a staff member. */
function readRow(
  cells: readonly string[],
  rowNumber: number,
  {columns, columnCount}: Header,
): RosterRow | null {
  const [jerseyCell = ''] = selectCells(cells, columns.jersey);
  const name = readName(cells, columns);
  const firstFilledCell = cells.find(cell => cell !== '');
  if (
    firstFilledCell === undefined ||
    (isHeading(jerseyCell) && cells.filter(isHeading).length > 1) ||
    [firstFilledCell, name].some(label => SUMMARY_LABEL_PATTERN.test(label)) ||
    isStaffRow(cells, columns)
  ) {
    return null;
  }
  const hasExtraCells = cells.slice(columnCount).some(cell => cell !== '');
  return {
    rowNumber,
    jersey: parseJersey(jerseyCell) ?? jerseyCell,
    name,
    ...parsePositions(selectCells(cells, columns.positions).join(' ')),
    ambiguity: hasExtraCells ? 'extraCells' : null,
  };
}

/** Reads the rows of `text` that follow `header`. */
export function readTable(text: string, header: Header): RosterReadResult {
  if (!hasJerseyColumn(header)) {
    return {refusal: translate('rosterImport.refusals.noJerseyColumn')};
  }
  if (!hasNameColumn(header)) {
    return {refusal: translate('rosterImport.refusals.noNameColumn')};
  }
  const {data, errors} = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: normalizeCell,
  });
  // An unmatched quote merges the following rows into one cell.
  const quoteError = errors.find(({type}) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    return {
      refusal: translate('rosterImport.refusals.unmatchedQuote', {rowNumber}),
    };
  }
  const rows = data.flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex
      ? (readRow(cells, rowIndex + 1, header) ?? [])
      : [],
  );
  return {rows};
}
