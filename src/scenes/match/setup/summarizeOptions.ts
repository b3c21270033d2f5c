import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {areRulesEdited} from 'validation/match';
import type {MatchSetupValues} from 'validation/matchSetup';

/** The values behind More options in one line, so that none carries over from the last match unseen. */
export function summarizeOptions(values: MatchSetupValues): string {
  const {format, rules, lateStart} = values;
  const {cap, startingScore} = format.regularSet;
  const isLate = lateStart.skippedSets.length > 0 || lateStart.score.us !== '';
  return joinDetails([
    translate(
      areRulesEdited(rules)
        ? 'matchSetup.summary.editedRules'
        : 'matchSetup.summary.rules',
      {preset: translate(`volleyball.presets.${rules.presetId}`)},
    ),
    format.fixedSetCount !== null &&
      translate('matchSetup.match.fixedSets', {count: format.fixedSetCount}),
    cap !== '' && translate('matchSetup.summary.cap', {cap}),
    Number(startingScore) > 0 &&
      translate('matchSetup.summary.startingScore', {score: startingScore}),
    translate(`matchSetup.details.venues.${values.venue}`),
    values.tournament.trim(),
    values.scrimmage && translate('matchSetup.details.scrimmage'),
    values.endingsOnly && translate('matchSetup.details.endingsOnly'),
    isLate && translate('matchSetup.lateStart.title'),
  ]);
}
