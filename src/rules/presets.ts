import type {Match, MatchFormat, MatchRules, RulePresetId} from 'types/match';

const STANDARD_RULES: MatchRules = {
  presetId: 'standard',
  substitutionLimit: 15,
  reentry: 'fixedPairs',
  liberoServes: false,
  liberoLimit: 1,
  timeoutLimit: 2,
  sideChangeScore: 8,
};

const UNITED_STATES_RULES: MatchRules = {
  ...STANDARD_RULES,
  reentry: 'sameSlot',
  liberoServes: true,
  liberoLimit: 2,
};

export const RULE_PRESETS: Record<RulePresetId, MatchRules> = {
  standard: STANDARD_RULES,
  nfhs: {
    ...UNITED_STATES_RULES,
    presetId: 'nfhs',
    substitutionLimit: 18,
    sideChangeScore: null,
  },
  usav: {...UNITED_STATES_RULES, presetId: 'usav'},
  'ncaa-women': {...UNITED_STATES_RULES, presetId: 'ncaa-women'},
  fivb: {
    ...STANDARD_RULES,
    presetId: 'fivb',
    substitutionLimit: 6,
    reentry: 'fixedPairsOnce',
    liberoLimit: 2,
  },
};

export const DEFAULT_FORMAT: MatchFormat = {
  fixedSetCount: null,
  regularSet: {target: 25, cap: null, startingScore: 0},
  decidingSet: {target: 15, cap: null, startingScore: 0},
};

export const DEFAULT_MATCH_SETTINGS = {
  bestOf: 3,
  format: DEFAULT_FORMAT,
  rules: STANDARD_RULES,
  switchSides: true,
  venue: 'home',
  tournament: '',
  scrimmage: false,
  endingsOnly: false,
  videoEnabled: false,
  videoStartAt: null,
  endedManually: false,
} satisfies Partial<Match>;
