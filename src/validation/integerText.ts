import {z} from 'zod';

import {translate} from 'i18n';

/** Parses a number field's text. A failure aborts, so refinements of the parent see numbers only. */
export function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      {error: translate('matchSetup.errors.range', {min, max}), abort: true},
    )
    .transform(Number);
}

/** An empty field gives null. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(createIntegerSchema(min, max).nullable());
}
