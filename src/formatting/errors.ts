import type {MatchRules} from 'types/match';
import type {Refusal} from 'types/refusal';
import {translate} from 'i18n';
import {MAX_SCORE} from 'rules/scoring';

export function describeRefusal(
  refusal: Refusal,
  {substitutionLimit, liberoLimit}: MatchRules,
): string {
  return translate(`volleyball.refusals.${refusal}`, {
    substitutionLimit,
    liberoLimit,
    maxScore: MAX_SCORE,
  });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function describeSaveFailure(error: unknown): string {
  return translate('common.saveFailed', {reason: getErrorMessage(error)});
}
