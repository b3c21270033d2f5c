import type {Runtime} from 'operations/runtime';
import {mapInTimeSlices, type ProgressListener} from 'operations/timeSlices';
import {mapPlayerIds} from 'rules/playerReferences';

import {shouldRestore, type RestoreChoices} from './compareVersions';
import {planRoster} from './planRoster';
import type {RestorePreview} from './previewRestore';

export interface RestoreResult {
  seasonId: string;
  matchCount: number;
  playerCount: number;
}

/** Writes all that `preview` and `choices` select in one transaction. It deletes no player or match. */
export async function applyRestore(
  {repository, writeQueue, recorders, clock}: Runtime,
  preview: RestorePreview,
  choices: RestoreChoices,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  await writeQueue.flushOrThrow();
  const transaction = repository.createRestoreTransaction();
  if (shouldRestore(preview.season, choices)) {
    transaction.putSeason(preview.season.incoming);
  }
  const {playersToWrite, playerIds} = planRoster(preview, choices);
  transaction.putPlayers(playersToWrite);

  const matches = preview.matches.filter(match =>
    shouldRestore(match, choices),
  );
  const changedAt = new Date(clock.getTime()).toISOString();
  await mapInTimeSlices(
    matches,
    ({incoming}) => {
      const log = mapPlayerIds(incoming.value, id => playerIds.get(id) ?? id);
      transaction.putMatch({...incoming, value: log}, changedAt);
    },
    {clock, onProgress},
  );
  await transaction.commit();
  matches.forEach(({id}) => recorders.evictRecorder(id));
  return {
    seasonId: preview.season.id,
    matchCount: matches.length,
    playerCount: playersToWrite.length,
  };
}
