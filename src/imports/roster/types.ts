import type {PlayerValues} from 'validation/player';

/** A player as read from the source, before validation. It holds no other column. */
export interface RosterRow extends PlayerValues {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  /** Position names that match none of `POSITIONS`. */
  unknownPositions: string[];
  /** Why the row's values cannot be trusted, or null. */
  ambiguity: 'severalNumbers' | 'extraCells' | null;
}

/** `refusal` is a message for the user. */
export type RosterReadResult = {rows: RosterRow[]} | {refusal: string};
