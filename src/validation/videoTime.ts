import {milliseconds} from 'date-fns/milliseconds';
import {z} from 'zod';

import {translate} from 'i18n';

const partSchema = z
  .string()
  .trim()
  .regex(/^\d{0,4}$/, translate('sending.alignment.invalidNumber'));

/** Outputs seconds. An empty part is 0, and 75 minutes is as valid as 1 hour and 15. */
export const videoTimeSchema = z
  .object({hours: partSchema, minutes: partSchema, seconds: partSchema})
  .refine(parts => Object.values(parts).some(part => part !== ''), {
    path: ['seconds'],
    message: translate('sending.alignment.missingTime'),
  })
  .transform(({hours, minutes, seconds}) => ({
    videoSeconds:
      milliseconds({
        hours: Number(hours),
        minutes: Number(minutes),
        seconds: Number(seconds),
      }) / 1000,
  }));
