import {RALLY_CAUSES, type TouchResult} from 'types/analysis';
import {BARE_POINT_CAUSES} from 'types/events';
import type {PassRating, Spot, Team} from 'types/rally';

import type {PlayerCounts} from './playerCounts';

/** 'unrecorded' also covers starting scores and a raised score. */
export const POINT_CAUSES = [...RALLY_CAUSES, ...BARE_POINT_CAUSES] as const;
export type PointCause = (typeof POINT_CAUSES)[number];

/** These add up to a team's score. 'removed' is negative: the points by which the score was lowered. */
export const SCORE_PARTS = [...POINT_CAUSES, 'removed'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

export interface SideOutCounts {
  receives: number;
  sideOuts: number;
}

export interface RotationCounts extends SideOutCounts {
  /** The denominator of `firstBallSideOuts`. */
  fullyRecordedReceives: number;
  /** Kills on the first attack after the reception. */
  firstBallSideOuts: number;
  serves: number;
  servePoints: number;
}

export type SpotSkill = 'serve' | 'attack';

export interface SpotRecord extends Spot {
  /** The sender's key in `Totals.players` or `Totals.opponents`. */
  playerKey: string;
  result: TouchResult;
  rotation: number;
}

/** The counters of a rally, a set, a match or a season. They hold no ratios, so they can be summed. */
export interface Totals {
  /** Sets with a scored rally, and the set in progress. */
  setCount: number;
  rallyCount: number;
  endingOnlyRallyCount: number;
  /** By player id; `UNKNOWN_PLAYER_ID` is the Team row. */
  players: Record<string, PlayerCounts>;
  /** By tagged jersey number; `UNKNOWN_PLAYER_ID` holds untagged touches. */
  opponents: Record<string, PlayerCounts>;
  points: Record<Team, Record<ScorePart, number>>;
  rotations: Record<number, RotationCounts>;
  setterZones: Record<number, RotationCounts>;
  sideOutsByPassRating: Record<PassRating, SideOutCounts>;
  /** By the team that sent the ball; a spot lies in the other team's half. */
  spots: Record<Team, Record<SpotSkill, SpotRecord[]>>;
}

function createSideOutCounts(): SideOutCounts {
  return {receives: 0, sideOuts: 0};
}

export function createRotationCounts(): RotationCounts {
  return {
    receives: 0,
    sideOuts: 0,
    fullyRecordedReceives: 0,
    firstBallSideOuts: 0,
    serves: 0,
    servePoints: 0,
  };
}

function createPointCounts(): Record<ScorePart, number> {
  return {
    kill: 0,
    ace: 0,
    block: 0,
    serveError: 0,
    attackError: 0,
    ballHandlingError: 0,
    fault: 0,
    unknown: 0,
    unrecorded: 0,
    penalty: 0,
    removed: 0,
  };
}

export function createTotals(): Totals {
  return {
    setCount: 0,
    rallyCount: 0,
    endingOnlyRallyCount: 0,
    players: {},
    opponents: {},
    points: {us: createPointCounts(), them: createPointCounts()},
    rotations: {},
    setterZones: {},
    sideOutsByPassRating: {
      0: createSideOutCounts(),
      1: createSideOutCounts(),
      2: createSideOutCounts(),
      3: createSideOutCounts(),
    },
    spots: {us: {serve: [], attack: []}, them: {serve: [], attack: []}},
  };
}
