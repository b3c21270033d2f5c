import type {ZodType} from 'zod';

import {translate} from 'i18n';
import {
  createPlayerSchema,
  isValidJersey,
  type JerseyOwner,
  type PlayerValues,
} from 'validation/player';

import type {RosterRow} from './types';

export interface CheckedRow {
  rowNumber: number;
  player: PlayerValues;
  /** Only an included row is stored. An existing row repeats a player who is already on the roster. */
  status: 'included' | 'excluded' | 'existing' | 'invalid';
  /** Why the row cannot be stored, or what is dropped from it. */
  message: string | null;
}

function isSamePlayer(row: RosterRow, {number, name}: JerseyOwner): boolean {
  return (
    isValidJersey(row.jersey) &&
    Number(row.jersey) === number &&
    row.name.toLowerCase() === name.toLowerCase()
  );
}

function findRowError(row: RosterRow, schema: ZodType): string | null {
  if (row.ambiguity !== null) {
    return translate(`rosterImport.rowErrors.${row.ambiguity}`);
  }
  if (row.jersey === '') {
    return translate('rosterImport.rowErrors.noJersey');
  }
  if (!isValidJersey(row.jersey)) {
    return translate('rosterImport.rowErrors.invalidJersey', {
      jersey: row.jersey,
    });
  }
  return schema.safeParse(row).error?.issues[0]?.message ?? null;
}

function describeUnknownPositions({
  unknownPositions,
}: RosterRow): string | null {
  return unknownPositions.length === 0
    ? null
    : translate('rosterImport.unknownPosition', {
        position: unknownPositions.join(' '),
      });
}

/** Validates `rows` against `roster` and each other. The first included row with a number keeps it. */
export function checkRows(
  rows: readonly RosterRow[],
  roster: readonly JerseyOwner[],
  excludedRowNumbers: readonly number[] = [],
): CheckedRow[] {
  const jerseyOwners = [...roster];
  // The schema reads jerseyOwners on every parse, so it sees the rows included so far.
  const schema = createPlayerSchema(jerseyOwners);
  return rows.map(row => {
    const {rowNumber, jersey, name, positions} = row;
    const values = {rowNumber, player: {jersey, name, positions}};
    if (roster.some(player => isSamePlayer(row, player))) {
      return {
        ...values,
        status: 'existing',
        message: translate('rosterImport.existingPlayer'),
      };
    }
    const error = findRowError(row, schema);
    if (error !== null) {
      return {...values, status: 'invalid', message: error};
    }
    const message = describeUnknownPositions(row);
    if (excludedRowNumbers.includes(rowNumber)) {
      return {...values, status: 'excluded', message};
    }
    jerseyOwners.push({number: Number(jersey), name, active: true});
    return {...values, status: 'included', message};
  });
}

export function listIncludedPlayers(
  rows: readonly CheckedRow[],
): PlayerValues[] {
  return rows
    .filter(({status}) => status === 'included')
    .map(({player}) => player);
}
