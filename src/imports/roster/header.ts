import Papa from 'papaparse';

import {buildLookupKey, DELIMITERS, parseJersey} from './cells';

const HEADER_SEARCH_ROW_COUNT = 30;

/** Lookup keys by precedence: beside "Jersey", a "No." column only counts the rows. */
const HEADINGS = {
  jersey: [
    'jersey',
    'jersey#',
    'jerseynumber',
    'jerseyno',
    'jerseynum',
    'uniform',
    'uniform#',
    'uniformnumber',
    'uniformno',
    'shirt#',
    'shirtnumber',
    'shirtno',
    'player#',
    'playernumber',
    'playerno',
    'number',
    '#',
    'num',
    'no',
    'nr',
  ],
  fullName: [
    'playername',
    'athletename',
    'studentname',
    'fullname',
    'name',
    'athlete',
    'player',
    'student',
  ],
  firstName: [
    'playerfirstname',
    'athletefirstname',
    'firstname',
    'first',
    'givenname',
  ],
  lastName: [
    'playerlastname',
    'athletelastname',
    'lastname',
    'last',
    'surname',
    'familyname',
  ],
  positions: [
    'position',
    'positions',
    'pos',
    'position1',
    'position2',
    'position3',
    'pos1',
    'pos2',
    'primaryposition',
    'secondaryposition',
  ],
  staffFlags: ['nonplayer', 'isnonplayer', 'iscoach'],
  roles: ['role', 'type', 'membertype'],
};

/** For each field, the indexes of its columns by precedence. */
export type Columns = Record<keyof typeof HEADINGS, number[]>;

export interface Header {
  delimiter: string;
  rowIndex: number;
  columnCount: number;
  columns: Columns;
}

export function isHeading(text: string): boolean {
  const key = buildLookupKey(text);
  return Object.values(HEADINGS).some(headings => headings.includes(key));
}

function findColumns(cells: readonly string[]): Columns {
  const keys = cells.map(buildLookupKey);
  const findIndexes = (headings: readonly string[]): number[] =>
    headings.map(heading => keys.indexOf(heading)).filter(index => index >= 0);
  return {
    jersey: findIndexes(HEADINGS.jersey),
    fullName: findIndexes(HEADINGS.fullName),
    firstName: findIndexes(HEADINGS.firstName),
    lastName: findIndexes(HEADINGS.lastName),
    positions: findIndexes(HEADINGS.positions),
    staffFlags: findIndexes(HEADINGS.staffFlags),
    roles: findIndexes(HEADINGS.roles),
  };
}

export function hasJerseyColumn({columns}: Header): boolean {
  return columns.jersey.length > 0;
}

export function hasNameColumn({columns}: Header): boolean {
  return (
    [...columns.fullName, ...columns.firstName, ...columns.lastName].length > 0
  );
}

/** The leading rows that have several cells and no jersey number. */
function listCandidates(text: string, delimiter: string): Header[] {
  const {data} = Papa.parse<string[]>(text, {
    delimiter,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  return data.flatMap((cells, rowIndex) =>
    cells.length < 2 || cells.some(cell => parseJersey(cell.trim()) !== null)
      ? []
      : {
          delimiter,
          rowIndex,
          columnCount: cells.length,
          columns: findColumns(cells),
        },
  );
}

/** The first row with a jersey and a name heading, or else with one of the two. */
export function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap(delimiter =>
    listCandidates(text, delimiter),
  );
  return (
    candidates.find(
      header => hasJerseyColumn(header) && hasNameColumn(header),
    ) ??
    candidates.find(header => hasJerseyColumn(header) || hasNameColumn(header))
  );
}
