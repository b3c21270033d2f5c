import {z} from 'zod';

import {TEAMS} from 'types/rally';
import {translate} from 'i18n';
import {checkLateStart, findLeader} from 'rules/lateStart';
import {MAX_SCORE} from 'rules/scoring';

import {createOptionalIntegerSchema} from './integerText';
import {matchSchema} from './match';

const pointsSchema = createOptionalIntegerSchema(0, MAX_SCORE);

/** Both numbers, or null for neither. */
const optionalScoreSchema = z
  .object({us: pointsSchema, them: pointsSchema})
  .transform(({us, them}, context) => {
    if (us !== null && them !== null) {
      return {us, them};
    }
    if (us !== null || them !== null) {
      context.addIssue({
        code: 'custom',
        path: [us === null ? 'us' : 'them'],
        message: translate('matchSetup.errors.bothScores'),
      });
    }
    return null;
  });

const skippedSetSchema = z
  .object({winner: z.enum(TEAMS).nullable(), score: optionalScoreSchema})
  .transform(({winner: chosenWinner, score}, context) => {
    const leader = score && findLeader(score);
    const winner = chosenWinner ?? leader;
    if (winner !== null && (score === null || winner === leader)) {
      return {winner, score};
    }
    context.addIssue({
      code: 'custom',
      path: ['winner'],
      message: translate(
        winner === null
          ? 'matchSetup.errors.winnerRequired'
          : 'matchSetup.errors.winnerBehind',
      ),
    });
    return z.NEVER;
  });

export const matchSetupSchema = matchSchema
  .extend({
    lateStart: z.object({
      skippedSets: z.array(skippedSetSchema),
      score: optionalScoreSchema,
    }),
  })
  .superRefine(({lateStart, ...match}, context) => {
    const fault = checkLateStart(match, lateStart);
    if (fault !== null) {
      const fieldPath =
        fault === 'setDecided'
          ? ['score', 'us']
          : ['skippedSets', lateStart.skippedSets.length - 1, 'winner'];
      context.addIssue({
        code: 'custom',
        path: ['lateStart', ...fieldPath],
        message: translate(`matchSetup.errors.${fault}`),
      });
    }
  });

export type MatchSetupValues = z.input<typeof matchSetupSchema>;
export type MatchSetupDetails = z.output<typeof matchSetupSchema>;
