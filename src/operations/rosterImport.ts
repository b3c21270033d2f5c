import {findFileRefusal, readRosterText} from 'imports/roster/readRoster';
import type {RosterReadResult} from 'imports/roster/types';
import type {PickedFile} from 'services/files';

export async function readRosterFile(
  file: PickedFile,
): Promise<RosterReadResult> {
  const refusal = findFileRefusal(file.fileName, file.byteCount);
  return refusal === null ? readRosterText(await file.readText()) : {refusal};
}
