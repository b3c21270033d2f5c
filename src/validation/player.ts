import {z} from 'zod';

import {POSITIONS, type Player} from 'types/player';
import {translate} from 'i18n';

const MAX_PLAYER_NAME_LENGTH = 60;

export type PlayerValues = Pick<Player, 'jersey' | 'name' | 'positions'>;
export type PlayerFormValues = PlayerValues & Pick<Player, 'active'>;
export type JerseyOwner = Pick<Player, 'number' | 'name' | 'active'>;

export function isValidJersey(jersey: string): boolean {
  return /^\d{1,2}$/.test(jersey);
}

function describeJerseyConflict({number, name, active}: JerseyOwner): string {
  return translate(
    active ? 'roster.errors.jerseyTaken' : 'roster.errors.jerseyTakenInactive',
    {number, name: name || translate('roster.errors.anotherPlayer')},
  );
}

/** `otherPlayers` is the rest of the season's roster, inactive players included. "07" conflicts with "7". */
export function createPlayerSchema(
  otherPlayers: readonly JerseyOwner[],
): z.ZodType<PlayerValues, PlayerValues> {
  return z.object({
    jersey: z
      .string()
      .trim()
      .refine(isValidJersey, {
        error: translate('roster.errors.jerseyRange'),
        abort: true,
      })
      .superRefine((jersey, context) => {
        const owner = otherPlayers.find(
          ({number}) => number === Number(jersey),
        );
        if (owner) {
          context.addIssue({
            code: 'custom',
            message: describeJerseyConflict(owner),
          });
        }
      }),
    name: z
      .string()
      .trim()
      .max(
        MAX_PLAYER_NAME_LENGTH,
        translate('roster.errors.nameTooLong', {max: MAX_PLAYER_NAME_LENGTH}),
      ),
    positions: z.array(z.enum(POSITIONS)),
  });
}

export function createPlayerFormSchema(
  otherPlayers: readonly JerseyOwner[],
): z.ZodType<PlayerFormValues, PlayerFormValues> {
  return createPlayerSchema(otherPlayers).and(z.object({active: z.boolean()}));
}
