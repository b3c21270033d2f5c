import {measureCount, measureRatio, type Statistic} from './measures';
import type {AttackCounts, PlayerCounts} from './playerCounts';
import {
  countPlayerBlocks,
  countPoints,
  countTeamBlocks,
  getFullyRecordedAttack,
} from './ratios';

type PlayerStatistic = Statistic<PlayerCounts>;
type CountSelector = (counts: PlayerCounts) => number;

function defineCount(getCount: CountSelector): PlayerStatistic {
  return counts => measureCount(getCount(counts));
}

function definePerSetRate(getCount: CountSelector): PlayerStatistic {
  return counts => measureRatio('perSet', getCount(counts), counts.setsPlayed);
}

function defineShare(getCount: CountSelector): PlayerStatistic {
  return (counts, total) =>
    measureRatio('share', getCount(counts), getCount(total));
}

function defineEfficiency(
  getAttack: (counts: PlayerCounts) => AttackCounts,
): PlayerStatistic {
  return counts => ({kind: 'efficiency', attack: getAttack(counts)});
}

function defineAverage(
  ratingsField: 'passRatings' | 'serveRatings',
  ballCountField: 'receptions' | 'serveAttempts',
): PlayerStatistic {
  return counts => ({
    kind: 'average',
    ratings: counts[ratingsField],
    ballCount: counts[ballCountField],
  });
}

function defineRatingCount(
  ratingsField: 'passRatings' | 'serveRatings',
  rating: number,
): PlayerStatistic {
  return defineCount(counts => counts[ratingsField].byRating[rating] ?? 0);
}

export const PLAYER_STATISTICS = {
  setsPlayed: defineCount(counts => counts.setsPlayed),
  points: defineCount(countPoints),
  pointsPerSet: definePerSetRate(countPoints),

  kills: defineCount(({attack}) => attack.kills),
  attackErrors: defineCount(({attack}) => attack.errors),
  attackAttempts: defineCount(({attack}) => attack.attempts),
  efficiency: defineEfficiency(getFullyRecordedAttack),
  killsPerSet: definePerSetRate(({attack}) => attack.kills),
  killShare: defineShare(({attack}) => attack.kills),
  receptionEfficiency: defineEfficiency(counts => counts.receptionAttack),
  transitionEfficiency: defineEfficiency(counts => counts.transitionAttack),
  setShare: defineShare(counts => counts.setsReceived),

  setAttempts: defineCount(counts => counts.setAttempts),
  assists: defineCount(counts => counts.assists),
  ballHandlingErrors: defineCount(counts => counts.ballHandlingErrors),
  assistsPerSet: definePerSetRate(counts => counts.assists),

  serveAttempts: defineCount(counts => counts.serveAttempts),
  aces: defineCount(counts => counts.aces),
  serveErrors: defineCount(counts => counts.serveErrors),
  acesPerSet: definePerSetRate(counts => counts.aces),
  serveAverage: defineAverage('serveRatings', 'serveAttempts'),
  servesRated0: defineRatingCount('serveRatings', 0),
  servesRated1: defineRatingCount('serveRatings', 1),
  servesRated2: defineRatingCount('serveRatings', 2),
  servesRated3: defineRatingCount('serveRatings', 3),
  servesRated4: defineRatingCount('serveRatings', 4),

  receptions: defineCount(counts => counts.receptions),
  receptionErrors: defineCount(counts => counts.receptionErrors),
  receptionShare: defineShare(counts => counts.receptions),
  passAverage: defineAverage('passRatings', 'receptions'),
  passesRated0: defineRatingCount('passRatings', 0),
  passesRated1: defineRatingCount('passRatings', 1),
  passesRated2: defineRatingCount('passRatings', 2),
  passesRated3: defineRatingCount('passRatings', 3),

  digs: defineCount(counts => counts.digs),
  digErrors: defineCount(counts => counts.digErrors),
  digsPerSet: definePerSetRate(counts => counts.digs),

  soloBlocks: defineCount(counts => counts.soloBlocks),
  blockAssists: defineCount(counts => counts.blockAssists),
  blockErrors: defineCount(counts => counts.blockErrors),
  blocks: defineCount(countPlayerBlocks),
  blocksPerSet: definePerSetRate(countPlayerBlocks),
};

export type PlayerStatisticId = keyof typeof PLAYER_STATISTICS;

/** For a whole team's row, in which a block assist counts as half a block. */
export const TEAM_STATISTICS: typeof PLAYER_STATISTICS = {
  ...PLAYER_STATISTICS,
  blocks: defineCount(countTeamBlocks),
  blocksPerSet: definePerSetRate(countTeamBlocks),
};
