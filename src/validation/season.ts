import {z} from 'zod';

import {RULE_PRESET_IDS} from 'types/match';
import {translate} from 'i18n';

const MAX_NAME_LENGTH = 60;
const YEAR_PATTERN = /^(19|20)\d\d$/;

const nameSchema = z
  .string()
  .trim()
  .max(
    MAX_NAME_LENGTH,
    translate('season.errors.nameTooLong', {max: MAX_NAME_LENGTH}),
  );

export const seasonFormSchema = z.object({
  name: nameSchema.min(1, translate('season.errors.nameRequired')),
  teamName: nameSchema,
  year: z
    .string()
    .trim()
    .regex(YEAR_PATTERN, translate('season.errors.year'))
    .transform(Number),
  rulePresetId: z.enum(RULE_PRESET_IDS),
});

export type SeasonFormValues = z.input<typeof seasonFormSchema>;
