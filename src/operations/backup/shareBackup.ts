import type {BackupManifest, MatchLabel} from 'types/backup';
import {formatIsoDate} from 'formatting/dates';
import {formatFileName} from 'formatting/fileNames';
import {translate} from 'i18n';
import type {Runtime} from 'operations/runtime';
import type {ProgressListener} from 'operations/timeSlices';
import type {MatchRevision} from 'repositories/backups';
import type {Services} from 'services';

import {createBackup, type BackupScope} from './createBackup';

export interface SharedBackup {
  status: 'shared' | 'canceled';
  fileName: string;
  matches: MatchRevision[];
  unreadableMatches: MatchLabel[];
}

function buildBackupFileName(
  {season, matches, createdAt}: BackupManifest,
  {matchId}: BackupScope,
): string {
  const match = matches.find(({id}) => id === matchId);
  return formatFileName(
    [
      translate('backup.fileNamePrefix'),
      match?.opponent ?? season.value.name,
      match?.date ?? formatIsoDate(new Date(createdAt)),
    ],
    'jsonl',
  );
}

export async function confirmBackup(
  {repository, writeQueue}: Runtime,
  matches: readonly MatchRevision[],
): Promise<void> {
  // While writes fail this one would too, and a good backup would be reported as failed.
  if (writeQueue.isEmpty()) {
    await repository.markMatchesBackedUp(matches);
  }
}

/** The matches count as backed up only when the share sheet reports that the file was shared. */
export async function shareBackup(
  runtime: Runtime,
  {fileCache, fileSender}: Pick<Services, 'fileCache' | 'fileSender'>,
  scope: BackupScope,
  onProgress?: ProgressListener,
): Promise<SharedBackup> {
  const {text, manifest, versions, unreadableMatches} = await createBackup(
    runtime,
    scope,
    onProgress,
  );
  const file = await fileCache.writeTextFile({
    fileName: buildBackupFileName(manifest, scope),
    // With a more specific type, some apps append an extension or paste the file as text.
    mimeType: 'application/octet-stream',
    text,
  });
  const status = await fileSender.shareFile(file);
  if (status === 'shared') {
    await confirmBackup(runtime, versions.matches);
  }
  return {
    status,
    fileName: file.fileName,
    matches: versions.matches,
    unreadableMatches,
  };
}
