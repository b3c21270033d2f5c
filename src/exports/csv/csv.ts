import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

/** Text that a spreadsheet would run as a formula. A negative number such as -.125 is exempt. */
const FORMULA_PATTERN = /^(?!-\d*\.?\d+$)[=+\-@\t\r]/;

export function formatCsvRows(rows: CsvRow[]): string {
  // `join` yields a flat string. Concatenation would keep a node for every cell alive until the file is written.
  return rows.length === 0
    ? ''
    : [Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN}), ''].join('\r\n');
}

/** Without the byte-order mark, Excel reads UTF-8 in the system's code page. */
export function formatCsvHeader(headings: string[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([headings]);
}
