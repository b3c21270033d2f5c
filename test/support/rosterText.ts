import {checkRows, listIncludedPlayers} from 'imports/roster/checkRows';
import {readRosterText} from 'imports/roster/readRoster';

/** The preview of `text`. Throws when the text is refused. */
export function previewRoster(text, roster = [], excludedRowNumbers = []) {
  const result = readRosterText(text);
  if ('refusal' in result) {
    throw new Error(`Roster text was refused: ${result.refusal}`);
  }
  return checkRows(result.rows, roster, excludedRowNumbers);
}

export const readPlayers = text => listIncludedPlayers(previewRoster(text));
