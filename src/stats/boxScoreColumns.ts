import type {PlayerStatisticId} from './playerStatistics';

export const BOX_SCORE_GROUP_IDS = [
  'attack',
  'serve',
  'pass',
  'set',
  'dig',
  'block',
  'points',
] as const;
export type BoxScoreGroupId = (typeof BOX_SCORE_GROUP_IDS)[number];

/** Each group fits a phone beside the player column. */
export const BOX_SCORE_GROUPS: Record<
  BoxScoreGroupId,
  readonly PlayerStatisticId[]
> = {
  attack: [
    'kills',
    'attackErrors',
    'attackAttempts',
    'efficiency',
    'killsPerSet',
  ],
  serve: ['serveAttempts', 'aces', 'serveErrors', 'acesPerSet'],
  pass: ['receptions', 'receptionErrors', 'passAverage'],
  set: ['setAttempts', 'assists', 'ballHandlingErrors', 'assistsPerSet'],
  dig: ['digs', 'digErrors', 'digsPerSet'],
  block: [
    'soloBlocks',
    'blockAssists',
    'blockErrors',
    'blocks',
    'blocksPerSet',
  ],
  points: ['points', 'pointsPerSet'],
};

export const BOX_SCORE_COLUMN_IDS: readonly PlayerStatisticId[] = [
  'setsPlayed',
  ...BOX_SCORE_GROUP_IDS.flatMap(groupId => BOX_SCORE_GROUPS[groupId]),
];

/** The columns of a college box score in their conventional order, then the other attempts and the pass average. */
export const BOX_SCORE_SUMMARY_IDS: readonly PlayerStatisticId[] = [
  'setsPlayed',
  'kills',
  'attackErrors',
  'attackAttempts',
  'efficiency',
  'assists',
  'aces',
  'serveErrors',
  'receptionErrors',
  'digs',
  'soloBlocks',
  'blockAssists',
  'blockErrors',
  'ballHandlingErrors',
  'points',
  'setAttempts',
  'serveAttempts',
  'receptions',
  'passAverage',
];
