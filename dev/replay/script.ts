import {z} from 'zod';

import {RULE_PRESET_IDS} from 'types/match';
import {POSITIONS} from 'types/player';
import {TEAMS} from 'types/rally';

export const tapScriptSchema = z.object({
  name: z.string(),
  rules: z.enum(RULE_PRESET_IDS),
  bestOf: z.literal([3, 5]),
  team: z.string().default('Us'),
  opponent: z.string().default('Opponent'),
  date: z.iso.date().default('2026-09-01'),
  roster: z.array(
    z.object({
      number: z.number(),
      positions: z.array(z.enum(POSITIONS)),
      name: z.string().default(''),
    }),
  ),
  sets: z.array(
    z.object({
      lineup: z.array(z.number()),
      liberos: z.array(z.number()),
      firstServer: z.enum(TEAMS),
      events: z.array(z.string()),
    }),
  ),
});

export type TapScript = z.infer<typeof tapScriptSchema>;
