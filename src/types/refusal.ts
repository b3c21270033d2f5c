/** Refusals that follow from an editable value in `MatchRules`. */
export const RULE_REFUSALS = [
  'substitutionLimit',
  'fixedPairs',
  'fixedPairsOnce',
  'sameSlot',
  'liberoCannotServe',
  'liberoLimit',
] as const;

/** Why an action was not taken. A refused action changes nothing. */
export type Refusal =
  | (typeof RULE_REFUSALS)[number]
  | 'playerNotOnCourt'
  | 'playerAlreadyOnCourt'
  | 'liberoCannotSubstitute'
  | 'liberoBackRowOnly'
  | 'liberoServingSlot'
  | 'liberoInLineup'
  | 'notLibero'
  | 'incompleteLineup'
  | 'impossibleOutcome'
  | 'invalidScore'
  | 'noLiveSet'
  | 'setStillLive'
  | 'matchFinished'
  | 'targetNotFound';
