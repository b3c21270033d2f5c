import {
  getLastSet,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';

const getOurSide = recorder => getLastSet(recorder).current.ourSide;

/** The deciding set starts with us on the left. */
const startDecidingSet = options =>
  startNextSet(playSets(startTestMatch(options), 'us', 'them'));

test.each([
  [true, 'right'],
  [false, 'left'],
])(
  'with switchSides %s, set 2 is played on the %s',
  (switchSides, expected) => {
    const recorder = playSets(startTestMatch({match: {switchSides}}), 'us');

    expect(getOurSide(startNextSet(recorder))).toBe(expected);
  },
);

test('sides do not change within a regular set', () => {
  expect(getOurSide(playToScore(startTestMatch(), 13, 8))).toBe('left');
});

describe('in the deciding set', () => {
  test.each([
    [7, 7, 'left'],
    [8, 6, 'right'],
    [6, 8, 'right'],
    [8, 8, 'right'],
    [14, 9, 'right'],
  ])('at %i–%i we are on the %s', (usScore, themScore, expected) => {
    expect(
      getOurSide(playToScore(startDecidingSet(), usScore, themScore)),
    ).toBe(expected);
  });

  test.each([{preset: 'nfhs'}, {match: {switchSides: false}}])(
    'sides never change with %j',
    options => {
      expect(getOurSide(playToScore(startDecidingSet(options), 9, 6))).toBe(
        'left',
      );
    },
  );

  test('a score corrected to below 8 takes the change back', () => {
    const recorder = playToScore(startDecidingSet(), 8, 6);

    recorder.dispatch({
      type: 'adjustScore',
      usScore: 7,
      themScore: 7,
      servingTeam: 'them',
      rotation: 1,
    });

    expect(getOurSide(recorder)).toBe('left');
  });
});
