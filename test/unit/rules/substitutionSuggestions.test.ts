import {suggestSubstitutions} from 'rules/substitutionSuggestions';

import {
  getLastSet,
  getPlayerId,
  playEvents,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';
import {getJerseyNumber} from '../../support/rallyNotation';

/** Two rallies that turn us by one rotation and give us the serve again. */
const ROTATE = 'serve-error serve-error';

const formatSuggestions = recorder =>
  suggestSubstitutions(recorder.getState(), getLastSet(recorder)).map(
    ({outId, inId, reason, refusal}) =>
      `${getJerseyNumber(outId)}>${getJerseyNumber(inId)} ${refusal ?? reason}`,
  );

test.each([
  {name: 'nothing before the first substitution', events: [], expected: []},
  {name: 'the way back', events: ['sub 12 8'], expected: ['8>12 wayBack']},
  {
    name: 'the way back after three rotations before a newer one',
    events: ['sub 5 10', ROTATE, ROTATE, 'sub 12 8', ROTATE],
    expected: ['10>5 wayBack', '8>12 wayBack'],
  },
  {
    name: 'a pair from this rotation before a way back',
    events: [
      'sub 5 10',
      ROTATE,
      'sub 10 5',
      ROTATE,
      ROTATE,
      'sub 12 8',
      ROTATE,
      ROTATE,
      ROTATE,
    ],
    expected: ['5>10 sameRotation', '8>12 wayBack'],
  },
  {
    name: 'a pair from another rotation after a way back',
    events: ['sub 12 8', 'sub 5 10', ROTATE, 'sub 10 5'],
    expected: ['8>12 wayBack', '5>10 earlier'],
  },
  {
    name: 'each earlier player of a slot that three have shared',
    preset: 'nfhs',
    events: ['sub 12 8', 'sub 8 2'],
    expected: ['2>8 wayBack', '2>12 wayBack'],
  },
  {
    name: 'a refused pair last, with its rule',
    preset: 'fivb',
    events: ['sub 12 8', 'sub 5 10', 'sub 10 5'],
    expected: ['8>12 wayBack', '5>10 fixedPairsOnce'],
  },
])('suggests $name', ({preset, events, expected}) => {
  expect(
    formatSuggestions(playEvents(startTestMatch({preset}), ...events)),
  ).toEqual(expected);
});

test("suggests an earlier set's pair", () => {
  const recorder = playEvents(startTestMatch(), 'sub 5 10');

  startNextSet(playSets(recorder, 'us'));

  expect(formatSuggestions(recorder)).toEqual(['5>10 sameRotation']);
});

test('does not suggest the return of an injured player', () => {
  const recorder = startTestMatch();

  recorder.dispatch({
    type: 'substitutePlayer',
    outId: getPlayerId(12),
    inId: getPlayerId(8),
    injury: true,
  });

  expect(formatSuggestions(recorder)).toEqual([]);
});
