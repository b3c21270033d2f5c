export const TEAMS = ['us', 'them'] as const;
export type Team = (typeof TEAMS)[number];

/** `playerId` of an opponent possession. */
export const OPPONENT_ID = 'opp';
/** `playerId` of an unidentified player of ours, credited to the Team row. */
export const UNKNOWN_PLAYER_ID = 'unknown';
/** `playerId` of an untapped serve that is stored only to hold a rating or spot. */
export const IMPLIED_SERVER_ID = 'server';

export const TOUCH_KINDS = [
  'serve',
  'pass',
  'set',
  'attack',
  'dig',
  'block',
  'freeball',
] as const;
export type TouchKind = (typeof TOUCH_KINDS)[number];

export const OUTCOMES = [
  'kill',
  'ace',
  'block',
  'opponentError',
  'error',
  'serveError',
  'blocked',
  'opponentPoint',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const PASS_RATINGS = [0, 1, 2, 3] as const;
export type PassRating = (typeof PASS_RATINGS)[number];

/**
 * A landing spot in the half where it lands, as its defenders face the net.
 * `x` runs from their left sideline (0) to their right (1), and `y` from the
 * net (0) to the end line (1). A value outside 0–1 is out of bounds.
 */
export interface Spot {
  x: number;
  y: number;
}

/** One tap as recorded. Its kind is derived; see `ClassifiedTouch`. */
export interface Touch {
  playerId: string;
  /** The kind that the user marked, which wins over the derived kind. */
  override: TouchKind | null;
  /** On our reception, its rating. On our serve, the rating of their pass. */
  rating: PassRating | null;
  x: number | null;
  y: number | null;
  opponentNumber: number | null;
  /** Milliseconds since the rally's first tap. */
  offsetMs: number;
}

export interface Rally {
  type: 'rally';
  id: string;
  /** `servingTeam` and `rotation` are stored so that editing an earlier rally moves no credit. */
  servingTeam: Team;
  rotation: number;
  touches: Touch[];
  /** Null while the rally is open; 'replay' for a void rally. */
  outcome: Outcome | 'replay' | null;
  pointTo: Team | null;
  /** True when only the last player was tapped. */
  endingOnly: boolean;
  /** Epoch milliseconds of the first tap; null for a rally inserted afterwards. */
  startedAt: number | null;
  /** Milliseconds from the first tap to the outcome. */
  durationMs: number;
  videoSeconds: number | null;
}
