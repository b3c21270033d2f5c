import type {Match, MatchLog} from './match';
import type {Player} from './player';
import type {Season} from './season';

/** A season's details, a player or a match, with the versions that it descends from. */
export interface Versioned<Value> {
  value: Value;
  /** Oldest first. A backup appends a random id to a record that changed since its last one. */
  versionIds: string[];
}

export interface VersionedPlayer extends Versioned<Player> {
  /** The ids under which other devices added the same player. */
  aliasIds: string[];
}

export type VersionedMatch = Versioned<MatchLog>;

/** Enough to name a match whose log cannot be read. */
export type MatchLabel = Pick<Match, 'id' | 'opponent' | 'date'>;

/** Everything in a backup but the match logs. */
export interface BackupManifest {
  /** ISO 8601 instant. It is shown, and never compared. */
  createdAt: string;
  season: Versioned<Season>;
  players: VersionedPlayer[];
  matches: MatchLabel[];
}
