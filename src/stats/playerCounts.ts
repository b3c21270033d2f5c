export interface AttackCounts {
  kills: number;
  /** Includes attacks blocked for a point. */
  errors: number;
  attempts: number;
}

/** Ratings come from fully recorded rallies only. */
export interface RatingCounts {
  /** Ball counts indexed by rating, aces and errors included. */
  byRating: number[];
  inPlay: number;
  ratedInPlay: number;
}

export interface PlayerCounts {
  setsPlayed: number;
  /** Every attack, endings-only rallies included. */
  attack: AttackCounts;
  /** The two phases cover fully recorded rallies only, and efficiency rests on them. */
  receptionAttack: AttackCounts;
  transitionAttack: AttackCounts;
  attacksBlocked: number;
  /** Attack attempts that followed a teammate's set. */
  setsReceived: number;
  setAttempts: number;
  assists: number;
  ballHandlingErrors: number;
  serveAttempts: number;
  aces: number;
  serveErrors: number;
  /** Rallies that the team won on this player's serve. */
  servePoints: number;
  serveRatings: RatingCounts;
  receptions: number;
  receptionErrors: number;
  passRatings: RatingCounts;
  digs: number;
  digErrors: number;
  soloBlocks: number;
  blockAssists: number;
  blockErrors: number;
}

function createAttackCounts(): AttackCounts {
  return {kills: 0, errors: 0, attempts: 0};
}

export function createPlayerCounts(): PlayerCounts {
  return {
    setsPlayed: 0,
    attack: createAttackCounts(),
    receptionAttack: createAttackCounts(),
    transitionAttack: createAttackCounts(),
    attacksBlocked: 0,
    setsReceived: 0,
    setAttempts: 0,
    assists: 0,
    ballHandlingErrors: 0,
    serveAttempts: 0,
    aces: 0,
    serveErrors: 0,
    servePoints: 0,
    serveRatings: {
      byRating: [0, 0, 0, 0, 0],
      inPlay: 0,
      ratedInPlay: 0,
    },
    receptions: 0,
    receptionErrors: 0,
    passRatings: {
      byRating: [0, 0, 0, 0],
      inPlay: 0,
      ratedInPlay: 0,
    },
    digs: 0,
    digErrors: 0,
    soloBlocks: 0,
    blockAssists: 0,
    blockErrors: 0,
  };
}
