import type {Team} from './rally';
import type {SetLog} from './set';

export const RULE_PRESET_IDS = [
  'standard',
  'nfhs',
  'usav',
  'ncaa-women',
  'fivb',
] as const;
export type RulePresetId = (typeof RULE_PRESET_IDS)[number];

export const REENTRY_RULES = [
  'fixedPairs',
  'fixedPairsOnce',
  'sameSlot',
  'unrestricted',
] as const;
export type ReentryRule = (typeof REENTRY_RULES)[number];

export interface MatchRules {
  /** The preset that these values were copied from; any of them may since have been edited. */
  presetId: RulePresetId;
  substitutionLimit: number;
  reentry: ReentryRule;
  liberoServes: boolean;
  liberoLimit: number;
  timeoutLimit: number;
  /** The leader's score at which sides change in the deciding set. */
  sideChangeScore: number | null;
}

export interface SetScoring {
  target: number;
  /** The score that wins without a two-point margin. */
  cap: number | null;
  startingScore: number;
}

export interface MatchFormat {
  /** When not null, exactly this many sets are played and `bestOf` is ignored. */
  fixedSetCount: number | null;
  regularSet: SetScoring;
  decidingSet: SetScoring;
}

export const VENUES = ['home', 'away', 'neutral'] as const;
export type Venue = (typeof VENUES)[number];

export interface Match {
  id: string;
  seasonId: string;
  opponent: string;
  /** Local calendar date, YYYY-MM-DD. Never converted through UTC. */
  date: string;
  bestOf: 3 | 5;
  format: MatchFormat;
  rules: MatchRules;
  switchSides: boolean;
  venue: Venue;
  /** Empty when the match belongs to no tournament. */
  tournament: string;
  scrimmage: boolean;
  /** Copied into each new rally as `endingOnly`. */
  endingsOnly: boolean;
  videoEnabled: boolean;
  /** ISO 8601 instant. */
  videoStartAt: string | null;
  endedManually: boolean;
  /** ISO 8601 instant. */
  createdAt: string;
}

/** The stored truth of a match. Scores, status and statistics are derived from it. */
export interface MatchLog {
  match: Match;
  sets: SetLog[];
}

export type MatchStatus = 'setup' | 'live' | 'final';
export type MatchResult = 'win' | 'loss' | 'draw';
export type TeamCounts = Record<Team, number>;

/** A set's score and its winner, who after a forfeit need not lead. */
export interface SetSummary extends TeamCounts {
  winner: Team | null;
}

/** A match as a list shows it, readable without its events. */
export interface MatchSummary extends Match {
  status: MatchStatus;
  setScores: SetSummary[];
  setsWon: TeamCounts;
}
