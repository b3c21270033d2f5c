import type {BackupManifest, MatchLabel} from 'types/backup';
import type {PlayersById} from 'types/player';
import {MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES} from 'configuration/backup';
import {serializeBackup, serializeBackupMatch} from 'exports/backup';
import {BackupError} from 'imports/backup';
import type {Runtime} from 'operations/runtime';
import {mapInTimeSlices, type ProgressListener} from 'operations/timeSlices';
import type {
  SeasonVersions,
  StoredMatchVersion,
  StoredVersion,
} from 'repositories/backups';
import {DamagedDatabaseError, UnreadableMatchError} from 'repositories/errors';
import {indexPlayersById} from 'rules/playersById';
import type {IdGenerator} from 'services/system';
import {backupManifestSchema} from 'validation/backup';

export interface BackupScope {
  seasonId: string;
  /** Limits the backup to this match. The season's details and roster are always included. */
  matchId?: string;
}

export interface Backup {
  text: string;
  manifest: BackupManifest;
  /** The version of each record in the file. */
  versions: SeasonVersions;
  /** Left out of the file. */
  unreadableMatches: MatchLabel[];
}

interface SerializedMatch {
  label: MatchLabel;
  version: StoredMatchVersion;
  line: string;
}

function assignVersion<Version extends StoredVersion>(
  version: Version,
  ids: IdGenerator,
): Version {
  return version.isChanged
    ? {
        ...version,
        versionIds: [...version.versionIds, ids.createId()],
        isChanged: false,
      }
    : version;
}

async function serializeMatch(
  {repository, recorders, writeQueue, ids}: Runtime,
  storedVersion: StoredMatchVersion,
  playersById: PlayersById,
): Promise<SerializedMatch> {
  // While writes fail, a backup is the only way to get the unsaved actions off the device.
  const unsavedLog = writeQueue.isEmpty()
    ? undefined
    : recorders.findRecorder(storedVersion.id)?.getState().log;
  const log = unsavedLog ?? (await repository.loadMatchLog(storedVersion.id));
  const version = assignVersion(
    unsavedLog ? {...storedVersion, isChanged: true} : storedVersion,
    ids,
  );
  const line = serializeBackupMatch(
    {value: log, versionIds: version.versionIds},
    playersById,
  );
  return {label: log.match, version, line};
}

/** Applies the reader's schema, so that no backup is written which a restore would refuse. */
function checkManifest(manifest: BackupManifest): BackupManifest {
  const result = backupManifestSchema.safeParse(manifest);
  if (!result.success) {
    throw new DamagedDatabaseError(
      `Invalid stored value at ${result.error.issues[0]?.path.join('.')}`,
    );
  }
  return result.data;
}

async function storeVersions(
  {repository}: Runtime,
  versions: SeasonVersions,
): Promise<void> {
  try {
    await repository.saveSeasonVersions(versions);
  } catch (error) {
    // A damaged database needs its backup most. Without the stored ids, a restore at worst asks which copy to keep.
    if (!(error instanceof DamagedDatabaseError)) {
      throw error;
    }
  }
}

/** Builds the file's text and stores the new version ids that it holds. */
export async function createBackup(
  runtime: Runtime,
  {seasonId, matchId}: BackupScope,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const {repository, writeQueue, clock, ids} = runtime;
  await writeQueue.flush();
  const hasUnsavedActions = !writeQueue.isEmpty();
  const stored = await repository.findSeasonVersions(seasonId);
  if (stored === null) {
    throw new Error(`No season with id=${seasonId}`);
  }
  const playersById = indexPlayersById(stored.players.map(({value}) => value));

  const matches: SerializedMatch[] = [];
  const unreadableMatches: MatchLabel[] = [];
  await mapInTimeSlices(
    stored.matches.filter(({id}) => matchId === undefined || id === matchId),
    async storedVersion => {
      try {
        matches.push(await serializeMatch(runtime, storedVersion, playersById));
      } catch (error) {
        if (!(error instanceof UnreadableMatchError) || matchId !== undefined) {
          throw error;
        }
        unreadableMatches.push(error.match);
      }
    },
    {clock, onProgress},
  );

  const versions: SeasonVersions = {
    season: assignVersion(stored.season, ids),
    players: stored.players.map(player => assignVersion(player, ids)),
    matches: matches.map(({version}) => version),
  };
  const manifest = checkManifest({
    createdAt: new Date(clock.getTime()).toISOString(),
    season: versions.season,
    players: versions.players,
    matches: matches.map(({label}) => label),
  });
  const text = serializeBackup(
    manifest,
    matches.map(({line}) => line),
  );
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupError('backup.errors.seasonTooLarge', {
      limit: MAX_BACKUP_MEGABYTES,
    });
  }
  if (!hasUnsavedActions) {
    await storeVersions(runtime, versions);
  }
  return {text, manifest, versions, unreadableMatches};
}
