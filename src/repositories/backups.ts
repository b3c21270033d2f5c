import type {Versioned, VersionedMatch, VersionedPlayer} from 'types/backup';
import type {Season} from 'types/season';

export interface StoredVersion {
  versionIds: string[];
  /** True when the record was written since the last of `versionIds`, or has none. */
  isChanged: boolean;
}

export type StoredSeason = Versioned<Season> & StoredVersion;
export type StoredPlayer = VersionedPlayer & StoredVersion;

export interface MatchRevision {
  id: string;
  revision: number;
}

export type StoredMatchVersion = MatchRevision & StoredVersion;

export interface SeasonVersions {
  season: StoredSeason;
  players: StoredPlayer[];
  /** Oldest first. */
  matches: StoredMatchVersion[];
}

/** Collects writes so that the caller can yield between matches. Only `commit` reaches the database. */
export interface RestoreTransaction {
  putSeason(season: Versioned<Season>): void;
  putPlayers(players: readonly StoredPlayer[]): void;
  putMatch(match: VersionedMatch, changedAt: string): void;
  commit(): Promise<void>;
}

export interface BackupRepository {
  /** The final matches that changed since a backup last held them. */
  listMatchesWithoutBackup(): Promise<{id: string; seasonId: string}[]>;
  /** Null when the season is not stored. */
  findSeasonVersions(seasonId: string): Promise<SeasonVersions | null>;
  /** Stores only the `versionIds`. A match that was written since `revision` stays changed. */
  saveSeasonVersions(versions: SeasonVersions): Promise<void>;
  markMatchesBackedUp(matches: readonly MatchRevision[]): Promise<void>;
  /** True when a player or match outside `seasonId` has one of `ids`. */
  isAnyIdInOtherSeason(seasonId: string, ids: string[]): Promise<boolean>;
  createRestoreTransaction(): RestoreTransaction;
}
