export const statistics = {
  setsPlayed: {
    abbreviation: 'SP',
    name: 'Sets played',
    explanation: 'Sets in which the player was on court.',
  },
  points: {
    abbreviation: 'PTS',
    name: 'Points',
    explanation:
      'Kills, aces and solo blocks, plus half a point for each block assist.',
  },
  pointsPerSet: {
    abbreviation: 'PTS/S',
    name: 'Points per set',
    explanation: 'Points divided by sets played.',
  },
  kills: {
    abbreviation: 'K',
    name: 'Kills',
    explanation: 'Attacks that won the rally.',
  },
  attackErrors: {
    abbreviation: 'E',
    name: 'Attack errors',
    explanation:
      'Attacks that went out or into the net, were faults, or were blocked for a point.',
  },
  attackAttempts: {
    abbreviation: 'TA',
    name: 'Attack attempts',
    explanation: 'Every ball sent over to score.',
  },
  efficiency: {
    abbreviation: 'EFF',
    name: 'Hitting efficiency',
    explanation: 'Kills minus errors, divided by attempts.',
  },
  killsPerSet: {
    abbreviation: 'K/S',
    name: 'Kills per set',
    explanation: 'Kills divided by sets played.',
  },
  killShare: {
    abbreviation: 'Share',
    name: 'Share of kills',
    explanation: 'The player’s share of the team’s kills.',
  },
  receptionEfficiency: {
    abbreviation: 'Off reception',
    name: 'Hitting off reception',
    explanation:
      'Efficiency of the first attack after their serve. The counts are kills–errors–attempts.',
  },
  transitionEfficiency: {
    abbreviation: 'In transition',
    name: 'Hitting in transition',
    explanation:
      'Efficiency of every other attack. The counts are kills–errors–attempts.',
  },
  setShare: {
    abbreviation: 'Share',
    name: 'Sets received',
    explanation: 'The player’s share of the attacks that followed a set.',
  },
  setAttempts: {
    abbreviation: 'SET',
    name: 'Set attempts',
    explanation: 'Balls set for a teammate.',
  },
  assists: {
    abbreviation: 'A',
    name: 'Assists',
    explanation: 'Sets, passes and digs that a teammate killed.',
  },
  ballHandlingErrors: {
    abbreviation: 'BHE',
    name: 'Ball-handling errors',
    explanation:
      'Lifts, doubles and other faults on a set or a free-ball pass.',
  },
  assistsPerSet: {
    abbreviation: 'A/S',
    name: 'Assists per set',
    explanation: 'Assists divided by sets played.',
  },
  serveAttempts: {
    abbreviation: 'SRV',
    name: 'Serve attempts',
    explanation: 'Every serve, in or out.',
  },
  aces: {
    abbreviation: 'SA',
    name: 'Aces',
    explanation: 'Serves that won the point directly.',
  },
  serveErrors: {
    abbreviation: 'SE',
    name: 'Serve errors',
    explanation: 'Serves that went out or into the net, and foot faults.',
  },
  acesPerSet: {
    abbreviation: 'SA/S',
    name: 'Aces per set',
    explanation: 'Aces divided by sets played.',
  },
  serveAverage: {
    abbreviation: 'Serve avg',
    name: 'Serve average',
    explanation:
      'From 0 to 4. Shown once half of the serves in play are rated.',
  },
  servesRated0: {
    abbreviation: '0',
    name: 'Serves rated 0',
    explanation: 'Serve errors.',
  },
  servesRated1: {
    abbreviation: '1',
    name: 'Serves rated 1',
    explanation: 'They passed it perfectly, for a 3.',
  },
  servesRated2: {
    abbreviation: '2',
    name: 'Serves rated 2',
    explanation: 'They passed it well, for a 2.',
  },
  servesRated3: {
    abbreviation: '3',
    name: 'Serves rated 3',
    explanation: 'They passed it poorly, for a 1.',
  },
  servesRated4: {
    abbreviation: '4',
    name: 'Serves rated 4',
    explanation: 'Aces, and serves that they passed for a 0.',
  },
  receptions: {
    abbreviation: 'REC',
    name: 'Receptions',
    explanation: 'Serves received, errors included.',
  },
  receptionErrors: {
    abbreviation: 'RE',
    name: 'Reception errors',
    explanation:
      'Serves that could not be kept in play. There is one for every ace.',
  },
  receptionShare: {
    abbreviation: 'Share',
    name: 'Serves received',
    explanation: 'The player’s share of the team’s receptions.',
  },
  passAverage: {
    abbreviation: 'Pass avg',
    name: 'Pass average',
    explanation:
      'From 0 to 3. Shown once half of the passes in play are rated.',
  },
  passesRated0: {
    abbreviation: '0',
    name: 'Passes rated 0',
    explanation: 'Reception errors and unplayable passes.',
  },
  passesRated1: {
    abbreviation: '1',
    name: 'Passes rated 1',
    explanation: 'Poor passes that left the setter one option.',
  },
  passesRated2: {
    abbreviation: '2',
    name: 'Passes rated 2',
    explanation: 'Good passes that left the setter two options.',
  },
  passesRated3: {
    abbreviation: '3',
    name: 'Passes rated 3',
    explanation: 'Perfect passes that left the setter every option.',
  },
  digs: {
    abbreviation: 'D',
    name: 'Digs',
    explanation: 'Attacked balls kept in play. Free balls do not count.',
  },
  digErrors: {
    abbreviation: 'DE',
    name: 'Dig errors',
    explanation: 'Attacked balls that were played but not kept up.',
  },
  digsPerSet: {
    abbreviation: 'D/S',
    name: 'Digs per set',
    explanation: 'Digs divided by sets played.',
  },
  soloBlocks: {
    abbreviation: 'BS',
    name: 'Solo blocks',
    explanation: 'Blocks by one player that won the point.',
  },
  blockAssists: {
    abbreviation: 'BA',
    name: 'Block assists',
    explanation:
      'Blocks by two or three players that won the point. Each player gets one.',
  },
  blockErrors: {
    abbreviation: 'BE',
    name: 'Block errors',
    explanation: 'Net touches and other faults while blocking.',
  },
  blocks: {
    abbreviation: 'TB',
    name: 'Total blocks',
    explanation:
      'Solo blocks plus block assists. In the Total row an assist counts as half.',
  },
  blocksPerSet: {
    abbreviation: 'B/S',
    name: 'Blocks per set',
    explanation: 'Total blocks divided by sets played.',
  },
  pointsWon: {
    abbreviation: 'Won',
    name: 'Points won',
    explanation: 'Rallies that began in this rotation and that we won.',
  },
  pointsLost: {
    abbreviation: 'Lost',
    name: 'Points lost',
    explanation: 'Rallies that began in this rotation and that we lost.',
  },
  pointDifference: {
    abbreviation: '+/−',
    name: 'Point difference',
    explanation: 'Points won minus points lost.',
  },
  sideOutRate: {
    abbreviation: 'Side-out',
    name: 'Side-out percentage',
    explanation: 'Rallies we won, of those in which they served.',
  },
  firstBallSideOutRate: {
    abbreviation: 'First ball',
    name: 'First-ball side-out',
    explanation:
      'Their serves that we answered with a kill on our first attack.',
  },
  servePointRate: {
    abbreviation: 'On serve',
    name: 'Points on serve',
    explanation: 'Rallies we won, of those in which we served.',
  },
};
