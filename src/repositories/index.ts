import type {MatchLog, MatchSummary} from 'types/match';
import type {Player} from 'types/player';
import type {Season} from 'types/season';
import type {MatchState} from 'types/state';

import type {BackupRepository} from './backups';

export interface SeasonListItem extends Season {
  matchCount: number;
}

export interface MatchListItem extends MatchSummary {
  /** Increases with every write to the match. */
  revision: number;
  /** Set when the summary is corrupt: all but `opponent` and `date` are then defaults. */
  isUnreadable?: true;
}

/** One action's effect on a match. Writing the same change twice stores it once. */
export interface MatchChange {
  /** The stored log that `next` was derived from; null replaces whatever is stored. */
  previous: MatchLog | null;
  next: MatchState;
  /** ISO 8601 instant. */
  changedAt: string;
}

export interface SeasonRepository {
  listSeasons(): Promise<SeasonListItem[]>;
  loadSeason(seasonId: string): Promise<Season>;
  saveSeason(season: Season): Promise<void>;
  /** Also deletes the season's players and matches. */
  deleteSeason(seasonId: string): Promise<void>;
}

export interface PlayerRepository {
  /** By jersey number, inactive players included. */
  listPlayers(seasonId: string): Promise<Player[]>;
  savePlayers(players: readonly Player[]): Promise<void>;
  /** True when a touch, line-up or substitution names the player. */
  isPlayerReferenced(player: Player): Promise<boolean>;
  deletePlayer(playerId: string): Promise<void>;
}

export interface MatchRepository {
  /** Newest first. */
  listMatches(seasonId: string): Promise<MatchListItem[]>;
  /** The matches that count in season reports, oldest first. Unreadable ones are included, so that a report can name them. */
  finalMatches(seasonId: string): Promise<MatchListItem[]>;
  /** The live match that was written last. */
  findLiveMatch(): Promise<{id: string; seasonId: string} | null>;
  /** Rejects with `UnreadableMatchError` when the stored log is corrupt. */
  loadMatchLog(matchId: string): Promise<MatchLog>;
  saveRally(change: MatchChange): Promise<void>;
  undoLast(change: MatchChange): Promise<void>;
  saveMatch(change: MatchChange): Promise<void>;
  deleteMatch(matchId: string): Promise<void>;
}

export interface SettingRepository {
  loadSetting(key: string): Promise<string | null>;
  saveSetting(key: string, value: string): Promise<void>;
}

/** Every write is one transaction. */
export type Repository = SeasonRepository &
  PlayerRepository &
  MatchRepository &
  SettingRepository &
  BackupRepository;
