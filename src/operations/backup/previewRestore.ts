import {dequal} from 'dequal';

import type {Versioned} from 'types/backup';
import type {Season} from 'types/season';
import {MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES} from 'configuration/backup';
import {BackupError, parseBackup, parseBackupMatch} from 'imports/backup';
import type {Runtime} from 'operations/runtime';
import {mapInTimeSlices, type ProgressListener} from 'operations/timeSlices';
import type {StoredPlayer, StoredSeason} from 'repositories/backups';
import type {PickedFile} from 'services/files';
import {MAX_JERSEY_NUMBER} from 'validation/backup';

import {compareMatch, type MatchComparison} from './compareMatch';
import {
  comparePlayers,
  mapToStoredIds,
  type PlayerComparison,
} from './comparePlayers';
import {compareVersions, type Comparison} from './compareVersions';

const MAX_ROSTER_SIZE = MAX_JERSEY_NUMBER + 1;

export interface SeasonComparison extends Comparison {
  incoming: Versioned<Season>;
  stored: StoredSeason | null;
}

export interface RestorePreview {
  /** ISO 8601 instant at which the backup was written. */
  createdAt: string;
  season: SeasonComparison;
  players: PlayerComparison[];
  /** This device's whole roster for the season. */
  storedPlayers: StoredPlayer[];
  matches: MatchComparison[];
}

function compareSeason(
  incoming: Versioned<Season>,
  stored: StoredSeason | null,
): SeasonComparison {
  const {id} = incoming.value;
  if (stored === null) {
    return {id, relation: 'added', incoming, stored};
  }
  const relation = dequal(incoming.value, stored.value)
    ? 'identical'
    : compareVersions(incoming.versionIds, stored);
  return {id, relation, incoming, stored};
}

/** Checks the whole file and compares it with the database. Stores nothing; refuses with `BackupError`. */
export async function previewRestore(
  {repository, writeQueue, clock}: Runtime,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('backup.errors.fileTooLarge', {
      limit: MAX_BACKUP_MEGABYTES,
    });
  }
  const {manifest, matchLines} = parseBackup(await file.readText());
  await writeQueue.flushOrThrow();

  const seasonId = manifest.season.value.id;
  const stored = await repository.findSeasonVersions(seasonId);
  const storedPlayers = stored?.players ?? [];
  const players = comparePlayers(manifest.players, storedPlayers);
  const addedPlayers = players.filter(({relation}) => relation === 'added');
  if (storedPlayers.length + addedPlayers.length > MAX_ROSTER_SIZE) {
    throw new BackupError('backup.errors.rosterFull', {limit: MAX_ROSTER_SIZE});
  }
  const recordIds = [...players, ...manifest.matches].map(({id}) => id);
  if (await repository.isAnyIdInOtherSeason(seasonId, recordIds)) {
    throw new BackupError('backup.errors.otherSeason');
  }

  const storedPlayerIds = mapToStoredIds(players);
  const storedVersions = new Map(
    stored?.matches.map(version => [version.id, version]),
  );
  const matches = await mapInTimeSlices(
    matchLines,
    line =>
      compareMatch(
        repository,
        parseBackupMatch(line, manifest),
        storedVersions.get(line.label.id),
        storedPlayerIds,
      ),
    {clock, onProgress},
  );
  return {
    createdAt: manifest.createdAt,
    season: compareSeason(manifest.season, stored?.season ?? null),
    players,
    storedPlayers,
    matches,
  };
}
