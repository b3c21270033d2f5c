import {UNKNOWN_PLAYER_ID} from 'types/rally';
import {ZONE_GRID} from 'rules/zones';

import type {AnalyzedSet} from './analyzeMatch';
import {findMomentum, type Momentum} from './momentum';
import type {PlayerCounts} from './playerCounts';
import {countPoints, countRatedBalls} from './ratios';
import {countSpotsByZone, filterSpots} from './spots';
import type {SpotRecord, Totals} from './totals';

/** With fewer observations the facts give counts and name no target player or zone. */
export const MIN_PATTERN_SAMPLE_SIZE = 5;

type Zone = (typeof ZONE_GRID)[number][number];

export interface RankedPlayer {
  playerId: string;
  /** The count that the player is ranked by. */
  value: number;
  counts: PlayerCounts;
}

export interface ReceptionFacts {
  /** By receptions. Endings-only rallies are left out, since they record only the failed passes. */
  passers: RankedPlayer[];
  receptionCount: number;
  target: RankedPlayer | null;
  aceCount: number;
  acedPlayers: RankedPlayer[];
}

export interface OpponentKillFacts {
  killCount: number;
  spots: readonly SpotRecord[];
  /** `value` is the number of kills in `zone`. */
  topZone: {zone: Zone; value: number} | null;
  /** Its `playerId` is the tagged jersey number. */
  topHitter: RankedPlayer | null;
}

export interface SetFactSheet {
  momentum: Momentum | null;
  reception: ReceptionFacts;
  /** By points scored. */
  scorers: RankedPlayer[];
  opponentKills: OpponentKillFacts;
}

function rankPlayers(
  table: Totals['players'],
  getValue: (counts: PlayerCounts) => number,
): RankedPlayer[] {
  return Object.entries(table)
    .map(([playerId, counts]) => ({playerId, value: getValue(counts), counts}))
    .filter(({playerId, value}) => playerId !== UNKNOWN_PLAYER_ID && value > 0)
    .sort((left, right) => right.value - left.value);
}

/** Null when `sampleSize` is too small to show a pattern, or the first rank is tied. */
function findSoleLeader<Item extends {value: number}>(
  [first, second]: readonly Item[],
  sampleSize: number,
): Item | null {
  return sampleSize >= MIN_PATTERN_SAMPLE_SIZE &&
    first &&
    first.value !== second?.value
    ? first
    : null;
}

function countFullyRecordedReceptions({passRatings}: PlayerCounts): number {
  const unratedCount = passRatings.inPlay - passRatings.ratedInPlay;
  return countRatedBalls(passRatings) + unratedCount;
}

function buildReceptionFacts({players, points}: Totals): ReceptionFacts {
  const passers = rankPlayers(players, countFullyRecordedReceptions);
  const receptionCount = passers.reduce((sum, {value}) => sum + value, 0);
  return {
    passers,
    receptionCount,
    target: findSoleLeader(passers, receptionCount),
    aceCount: points.them.ace,
    acedPlayers: rankPlayers(players, counts => counts.receptionErrors),
  };
}

function findTopZone(
  spots: readonly SpotRecord[],
): OpponentKillFacts['topZone'] {
  const countsByZone = countSpotsByZone(spots);
  const zones = ZONE_GRID.flat()
    .map(zone => ({zone, value: countsByZone.get(zone) ?? 0}))
    .sort((left, right) => right.value - left.value);
  return findSoleLeader(zones, spots.length);
}

function buildOpponentKillFacts(totals: Totals): OpponentKillFacts {
  const spots = filterSpots(totals.spots, {
    team: 'them',
    skill: 'attack',
    result: 'point',
  });
  return {
    killCount: totals.points.them.kill,
    spots,
    topZone: findTopZone(spots),
    topHitter:
      rankPlayers(totals.opponents, ({attack}) => attack.kills)[0] ?? null,
  };
}

export function buildSetFactSheet(set: AnalyzedSet): SetFactSheet {
  return {
    momentum: findMomentum(set),
    reception: buildReceptionFacts(set.totals),
    scorers: rankPlayers(set.totals.players, countPoints),
    opponentKills: buildOpponentKillFacts(set.totals),
  };
}
