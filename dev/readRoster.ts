import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {parseArgs} from 'node:util';

import {getErrorMessage} from 'formatting/errors';
import {checkRows, listIncludedPlayers} from 'imports/roster/checkRows';
import {readRosterFile} from 'operations/rosterImport';

/** Prints the valid players to stdout and flagged rows to stderr. Fails when no row is valid. */
async function printRoster(): Promise<void> {
  const {positionals} = parseArgs({allowPositionals: true});
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error('Usage: npm run -s read-roster -- FILE');
  }
  const result = await readRosterFile({
    fileName: basename(filePath),
    byteCount: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  });
  if ('refusal' in result) {
    throw new Error(result.refusal);
  }
  const rows = checkRows(result.rows, []);
  for (const {rowNumber, message} of rows) {
    if (message !== null) {
      console.error(`Row ${rowNumber}: ${message}`);
    }
  }
  const players = listIncludedPlayers(rows).map(
    ({jersey, name, positions}) => ({
      number: Number(jersey),
      name,
      positions,
    }),
  );
  if (players.length === 0) {
    throw new Error(`No valid player row in ${filePath}`);
  }
  console.log(JSON.stringify(players));
}

printRoster().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
