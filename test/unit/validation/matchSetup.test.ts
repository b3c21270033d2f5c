import {set as setPath} from 'react-hook-form';

import {RULE_PRESET_IDS} from 'types/match';
import {RULE_PRESETS} from 'rules/presets';
import {
  areRulesEdited,
  convertMatchToValues,
  convertRulesToValues,
  matchSchema,
} from 'validation/match';
import {matchSetupSchema} from 'validation/matchSetup';

import {startTestMatch} from '../../support/matches';

const {match} = startTestMatch().getState().log;

const createSkippedSet = (winner, us = '', them = '') => ({
  winner,
  score: {us, them},
});

function parseForm(valuesByPath) {
  const values = {
    ...convertMatchToValues(match),
    lateStart: {skippedSets: [], score: {us: '', them: ''}},
  };
  Object.entries(valuesByPath).forEach(([path, value]) =>
    setPath(values, path, value),
  );
  return matchSetupSchema.safeParse(values);
}

const listErrors = valuesByPath =>
  parseForm(valuesByPath).error.issues.map(({path, message}) => [
    path.join('.'),
    message,
  ]);

test.each(RULE_PRESET_IDS)(
  'the %s preset passes through the form unchanged',
  presetId => {
    const rules = convertRulesToValues(RULE_PRESETS[presetId]);
    expect(parseForm({rules}).data.rules).toEqual(RULE_PRESETS[presetId]);
  },
);

test('the form cannot overwrite the video clock', () => {
  expect(matchSchema.parse(convertMatchToValues(match))).not.toHaveProperty(
    'videoStartAt',
  );
});

test('spaces and leading zeros are ignored', () => {
  const {data} = parseForm({
    opponent: ' Harbor Prep ',
    'format.regularSet': {target: ' 21', cap: ' ', startingScore: '04'},
  });
  expect(data).toMatchObject({
    opponent: 'Harbor Prep',
    format: {regularSet: {target: 21, cap: null, startingScore: 4}},
  });
});

test.each([
  ['opponent', '  ', 'Enter the opponent’s name.'],
  ['opponent', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ['date', '2026-02-30', 'Choose the date of the match.'],
  ['format.regularSet.target', '', 'Enter a number from 1 to 99.'],
  ['format.regularSet.target', '2.5', 'Enter a number from 1 to 99.'],
  ['format.regularSet.cap', 'no', 'Enter a number from 1 to 99.'],
  ['format.regularSet.cap', '24', 'The cap cannot be below the target.'],
  ['format.decidingSet.startingScore', '15', 'Start below the target.'],
  ['rules.substitutionLimit', '-1', 'Enter a number from 0 to 99.'],
  ['rules.timeoutLimit', '100', 'Enter a number from 0 to 99.'],
  ['lateStart.score.us', '200', 'Enter a number from 0 to 199.'],
])('%s = "%s" is refused at its field', (path, value, message) => {
  expect(listErrors({[path]: value})).toEqual([[path, message]]);
});

test('rules count as edited only when they differ from their preset', () => {
  const rules = convertRulesToValues(RULE_PRESETS.nfhs);
  expect(areRulesEdited(rules)).toBe(false);
  expect(areRulesEdited({...rules, substitutionLimit: '12'})).toBe(true);
});

describe('a late start', () => {
  test('takes a skipped set’s winner from its score', () => {
    const {data} = parseForm({
      'lateStart.skippedSets': [createSkippedSet(null, '20', '25')],
    });
    expect(data.lateStart.skippedSets).toEqual([
      {winner: 'them', score: {us: 20, them: 25}},
    ]);
  });

  test.each([
    [createSkippedSet(null), 'Choose who won this set.'],
    [createSkippedSet('us', '20', '25'), 'The winner needs the higher score.'],
  ])('refuses the skipped set %j', (skippedSet, message) => {
    expect(listErrors({'lateStart.skippedSets': [skippedSet]})).toEqual([
      ['lateStart.skippedSets.0.winner', message],
    ]);
  });

  test('needs both scores or neither', () => {
    expect(listErrors({'lateStart.score.us': '11'})).toEqual([
      ['lateStart.score.them', 'Enter both scores.'],
    ]);
  });

  test('refuses a score that has ended the set', () => {
    expect(listErrors({'lateStart.score': {us: '25', them: '9'}})).toEqual([
      ['lateStart.score.us', 'The set would already be over at this score.'],
    ]);
  });

  test('refuses sets that have decided the match', () => {
    const skippedSets = [createSkippedSet('us'), createSkippedSet('us')];
    expect(listErrors({'lateStart.skippedSets': skippedSets})).toEqual([
      [
        'lateStart.skippedSets.1.winner',
        expect.stringContaining('The match would already be over'),
      ],
    ]);
  });
});
