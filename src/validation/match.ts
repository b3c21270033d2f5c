import {z} from 'zod';

import {
  REENTRY_RULES,
  RULE_PRESET_IDS,
  VENUES,
  type MatchRules,
  type SetScoring,
} from 'types/match';
import {translate} from 'i18n';
import {RULE_PRESETS} from 'rules/presets';

import {createIntegerSchema, createOptionalIntegerSchema} from './integerText';

const MAX_NAME_LENGTH = 60;
const MAX_SETTING_VALUE = 99;

const nameSchema = z
  .string()
  .trim()
  .max(
    MAX_NAME_LENGTH,
    translate('matchSetup.errors.nameTooLong', {max: MAX_NAME_LENGTH}),
  );

const setScoringSchema = z
  .object({
    target: createIntegerSchema(1, MAX_SETTING_VALUE),
    cap: createOptionalIntegerSchema(1, MAX_SETTING_VALUE),
    startingScore: createIntegerSchema(0, MAX_SETTING_VALUE),
  })
  .refine(({target, cap}) => cap === null || cap >= target, {
    path: ['cap'],
    error: translate('matchSetup.errors.capBelowTarget'),
  })
  .refine(({target, startingScore}) => startingScore < target, {
    path: ['startingScore'],
    error: translate('matchSetup.errors.startAtTarget'),
  });

const rulesSchema = z.object({
  presetId: z.enum(RULE_PRESET_IDS),
  substitutionLimit: createIntegerSchema(0, MAX_SETTING_VALUE),
  reentry: z.enum(REENTRY_RULES),
  liberoServes: z.boolean(),
  liberoLimit: z.number(),
  timeoutLimit: createIntegerSchema(0, MAX_SETTING_VALUE),
  sideChangeScore: createOptionalIntegerSchema(1, MAX_SETTING_VALUE),
});

export const matchSchema = z.object({
  opponent: nameSchema.min(1, translate('matchSetup.errors.opponentRequired')),
  date: z.iso.date(translate('matchSetup.errors.dateRequired')),
  bestOf: z.literal([3, 5]),
  format: z.object({
    fixedSetCount: z.number().nullable(),
    regularSet: setScoringSchema,
    decidingSet: setScoringSchema,
  }),
  rules: rulesSchema,
  switchSides: z.boolean(),
  venue: z.enum(VENUES),
  tournament: nameSchema,
  scrimmage: z.boolean(),
  endingsOnly: z.boolean(),
  videoEnabled: z.boolean(),
});

export type MatchFormValues = z.input<typeof matchSchema>;
export type MatchDetails = z.output<typeof matchSchema>;

function convertScoringToValues({
  target,
  cap,
  startingScore,
}: SetScoring): z.input<typeof setScoringSchema> {
  return {
    target: String(target),
    cap: String(cap ?? ''),
    startingScore: String(startingScore),
  };
}

export function convertRulesToValues(
  rules: MatchRules,
): MatchFormValues['rules'] {
  return {
    ...rules,
    substitutionLimit: String(rules.substitutionLimit),
    timeoutLimit: String(rules.timeoutLimit),
    sideChangeScore: String(rules.sideChangeScore ?? ''),
  };
}

export function convertMatchToValues(match: MatchDetails): MatchFormValues {
  const {fixedSetCount, regularSet, decidingSet} = match.format;
  return {
    ...match,
    format: {
      fixedSetCount,
      regularSet: convertScoringToValues(regularSet),
      decidingSet: convertScoringToValues(decidingSet),
    },
    rules: convertRulesToValues(match.rules),
  };
}

/** True when any value differs from the preset that it was copied from. */
export function areRulesEdited(values: MatchFormValues['rules']): boolean {
  const presetValues = convertRulesToValues(RULE_PRESETS[values.presetId]);
  return rulesSchema
    .keyof()
    .options.some(key => values[key] !== presetValues[key]);
}
