import type {Team} from 'types/rally';

import {
  createPlayerCounts,
  type AttackCounts,
  type PlayerCounts,
  type RatingCounts,
} from './playerCounts';
import {
  createRotationCounts,
  createTotals,
  type RotationCounts,
  type SideOutCounts,
  type SpotRecord,
  type Totals,
} from './totals';

// Each function returns a whole record, so the compiler reports a counter that is not summed.
// Named fields are several times faster than a loop over keys where there is no JIT.

function addByKey<Key extends string | number, Value>(
  left: Record<Key, Value>,
  right: Record<Key, Value>,
  addValues: (left: Value, right: Value) => Value,
): Record<Key, Value> {
  const sum = {...left};
  for (const key in right) {
    sum[key] = key in left ? addValues(left[key], right[key]) : right[key];
  }
  return sum;
}

function addNumbers(left: number, right: number): number {
  return left + right;
}

function addAttacks(left: AttackCounts, right: AttackCounts): AttackCounts {
  return {
    kills: left.kills + right.kills,
    errors: left.errors + right.errors,
    attempts: left.attempts + right.attempts,
  };
}

function addRatings(left: RatingCounts, right: RatingCounts): RatingCounts {
  return {
    byRating: left.byRating.map(
      (count, rating) => count + (right.byRating[rating] ?? 0),
    ),
    inPlay: left.inPlay + right.inPlay,
    ratedInPlay: left.ratedInPlay + right.ratedInPlay,
  };
}

function addPlayers(left: PlayerCounts, right: PlayerCounts): PlayerCounts {
  return {
    setsPlayed: left.setsPlayed + right.setsPlayed,
    attack: addAttacks(left.attack, right.attack),
    receptionAttack: addAttacks(left.receptionAttack, right.receptionAttack),
    transitionAttack: addAttacks(left.transitionAttack, right.transitionAttack),
    attacksBlocked: left.attacksBlocked + right.attacksBlocked,
    setsReceived: left.setsReceived + right.setsReceived,
    setAttempts: left.setAttempts + right.setAttempts,
    assists: left.assists + right.assists,
    ballHandlingErrors: left.ballHandlingErrors + right.ballHandlingErrors,
    serveAttempts: left.serveAttempts + right.serveAttempts,
    aces: left.aces + right.aces,
    serveErrors: left.serveErrors + right.serveErrors,
    servePoints: left.servePoints + right.servePoints,
    serveRatings: addRatings(left.serveRatings, right.serveRatings),
    receptions: left.receptions + right.receptions,
    receptionErrors: left.receptionErrors + right.receptionErrors,
    passRatings: addRatings(left.passRatings, right.passRatings),
    digs: left.digs + right.digs,
    digErrors: left.digErrors + right.digErrors,
    soloBlocks: left.soloBlocks + right.soloBlocks,
    blockAssists: left.blockAssists + right.blockAssists,
    blockErrors: left.blockErrors + right.blockErrors,
  };
}

function addSideOuts(left: SideOutCounts, right: SideOutCounts): SideOutCounts {
  return {
    receives: left.receives + right.receives,
    sideOuts: left.sideOuts + right.sideOuts,
  };
}

function addRotations(
  left: RotationCounts,
  right: RotationCounts,
): RotationCounts {
  return {
    receives: left.receives + right.receives,
    sideOuts: left.sideOuts + right.sideOuts,
    fullyRecordedReceives:
      left.fullyRecordedReceives + right.fullyRecordedReceives,
    firstBallSideOuts: left.firstBallSideOuts + right.firstBallSideOuts,
    serves: left.serves + right.serves,
    servePoints: left.servePoints + right.servePoints,
  };
}

type Counters = Omit<Totals, 'spots'>;

function addCounters(left: Counters, right: Counters): Counters {
  return {
    setCount: left.setCount + right.setCount,
    rallyCount: left.rallyCount + right.rallyCount,
    endingOnlyRallyCount:
      left.endingOnlyRallyCount + right.endingOnlyRallyCount,
    players: addByKey(left.players, right.players, addPlayers),
    opponents: addByKey(left.opponents, right.opponents, addPlayers),
    points: {
      us: addByKey(left.points.us, right.points.us, addNumbers),
      them: addByKey(left.points.them, right.points.them, addNumbers),
    },
    rotations: addByKey(left.rotations, right.rotations, addRotations),
    setterZones: addByKey(left.setterZones, right.setterZones, addRotations),
    sideOutsByPassRating: addByKey(
      left.sideOutsByPassRating,
      right.sideOutsByPassRating,
      addSideOuts,
    ),
  };
}

function joinSpots(
  parts: readonly Totals[],
  team: Team,
): Totals['spots'][Team] {
  const noSpots: SpotRecord[] = [];
  return {
    serve: noSpots.concat(...parts.map(({spots}) => spots[team].serve)),
    attack: noSpots.concat(...parts.map(({spots}) => spots[team].attack)),
  };
}

/** The result can share records with `parts`, so nothing may be counted into it. */
export function sumTotals(parts: readonly Totals[]): Totals {
  return {
    ...parts.reduce<Counters>(addCounters, createTotals()),
    spots: {us: joinSpots(parts, 'us'), them: joinSpots(parts, 'them')},
  };
}

export function sumPlayerCounts(parts: readonly PlayerCounts[]): PlayerCounts {
  return parts.reduce(addPlayers, createPlayerCounts());
}

export function sumRotationCounts(
  parts: readonly RotationCounts[],
): RotationCounts {
  return parts.reduce(addRotations, createRotationCounts());
}
