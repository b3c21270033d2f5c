import type {Rally, Team, Touch, TouchKind} from './rally';

/**
 * 'blocked' is an attack blocked for a point. 'dead' is a touch on a ball that
 * was already lost, which earns no statistic.
 */
export type TouchResult = 'inPlay' | 'point' | 'error' | 'blocked' | 'dead';

/** A tapped or implied touch, read in the light of its whole rally. */
export interface ClassifiedTouch {
  team: Team;
  /** A player's id, `OPPONENT_ID` or `UNKNOWN_PLAYER_ID`. */
  playerId: string;
  kind: TouchKind;
  result: TouchResult;
  /** Holds the rating, spot, opponent number and time. An implied touch has a blank one with the previous touch's time. */
  tap: Touch;
  /** Index into `Rally.touches`; null for an implied touch. */
  touchIndex: number | null;
  /** A pass of a serve, as opposed to a free ball or a covered block. */
  isReception: boolean;
  /** Every attack, and any other ball sent over that ended the rally. */
  isAttackAttempt: boolean;
  isAssist: boolean;
}

/** How the winner got the point: the first three by its own play, the errors by the loser's. */
export const RALLY_CAUSES = [
  'kill',
  'ace',
  'block',
  'serveError',
  'attackError',
  'ballHandlingError',
  'fault',
  'unknown',
] as const;
export type RallyCause = (typeof RALLY_CAUSES)[number];

export interface RallyAnalysis {
  rally: Rally;
  touches: [serve: ClassifiedTouch, ...ClassifiedTouch[]];
  /** Null for an open or void rally. */
  cause: RallyCause | null;
  context: RallyContext;
}

/** Who stood where when a rally began. */
export interface RallyContext {
  frontRowIds: readonly string[];
  setterIds: readonly string[];
  /** Null when no setter is on court. */
  setterZone: number | null;
  liberoIds: readonly string[];
  /** Who is credited with our serve when it is not tapped. */
  impliedServerId: string;
  /** The players on whom a first tap is our serve. */
  eligibleServerIds: readonly string[];
}
