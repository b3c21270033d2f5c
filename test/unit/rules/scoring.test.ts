import {DEFAULT_FORMAT} from 'rules/presets';
import {findSetWinner, getMatchResult, getSetScoring} from 'rules/scoring';

import {
  buildTestReport,
  getLastSet,
  getScore,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
  TEST_SETUP,
} from '../../support/matches';
import {playSets} from '../../support/playSets';

test.each([
  [24, 0, null, null],
  [25, 23, null, 'us'],
  [23, 25, null, 'them'],
  [25, 24, null, null],
  [26, 24, null, 'us'],
  [27, 26, null, null],
  [26, 25, 27, null],
  [27, 26, 27, 'us'],
  [24, 25, 25, 'them'],
])(
  'at %i–%i to 25 with cap %s, the winner is %s',
  (usScore, themScore, cap, expected) => {
    expect(
      findSetWinner({usScore, themScore}, {target: 25, cap, startingScore: 0}),
    ).toBe(expected);
  },
);

test('a set runs on to 41–39', () => {
  const recorder = playToScore(startTestMatch(), 41, 39);

  expect(getLastSet(recorder)).toMatchObject({
    status: 'final',
    winner: 'us',
    current: {rallySeq: 80},
  });
});

test('a finished set takes no more taps', () => {
  const recorder = playToScore(startTestMatch(), 25, 0);

  expect(() => playEvents(recorder, 'ace')).toThrow('noLiveSet');
});

describe('formats', () => {
  test.each`
    bestOf | fixedSetCount | winners              | expected
    ${3}   | ${null}       | ${'us them'}         | ${'live'}
    ${3}   | ${null}       | ${'us us'}           | ${'final'}
    ${3}   | ${null}       | ${'us them them'}    | ${'final'}
    ${5}   | ${null}       | ${'us us them them'} | ${'live'}
    ${5}   | ${null}       | ${'us them us us'}   | ${'final'}
    ${3}   | ${1}          | ${'us'}              | ${'final'}
    ${3}   | ${2}          | ${'us them'}         | ${'final'}
    ${3}   | ${3}          | ${'us us'}           | ${'live'}
    ${3}   | ${3}          | ${'us us us'}        | ${'final'}
  `(
    'bestOf $bestOf with fixedSetCount $fixedSetCount is $expected after $winners',
    ({bestOf, fixedSetCount, winners, expected}) => {
      const recorder = startTestMatch({
        match: {bestOf, format: {...DEFAULT_FORMAT, fixedSetCount}},
      });

      playSets(recorder, ...winners.split(' '));

      expect(recorder.getState().status).toBe(expected);
    },
  );

  test.each([
    [3, null, [25, 25, 15]],
    [5, null, [25, 25, 25, 25, 15]],
    [3, 1, [25]],
    [3, 2, [25, 25]],
    [5, 3, [25, 25, 15]],
  ])(
    'bestOf %i with fixedSetCount %s has the targets %j',
    (bestOf, fixedSetCount, expected) => {
      const match = {bestOf, format: {...DEFAULT_FORMAT, fixedSetCount}};

      expect(
        expected.map(
          (_target, setIndex) => getSetScoring(match, setIndex).target,
        ),
      ).toEqual(expected);
    },
  );

  test.each([
    [2, 1, 'win'],
    [0, 2, 'loss'],
    [1, 1, 'draw'],
  ])('%i–%i in sets is a %s', (us, them, expected) => {
    expect(getMatchResult({us, them})).toBe(expected);
  });

  test('a set that starts at 4–4 is won in 21 rallies', () => {
    const regularSet = {target: 25, cap: null, startingScore: 4};
    const recorder = startTestMatch({
      match: {format: {...DEFAULT_FORMAT, regularSet}},
    });

    playSets(recorder, 'us');

    expect(getScore(recorder)).toEqual([25, 4]);
    expect(buildTestReport(recorder).totals.rallyCount).toBe(21);
  });
});

describe('ending by hand', () => {
  test('End Set gives the set to the chosen team and invents no points', () => {
    const recorder = playToScore(startTestMatch(), 10, 12);

    recorder.dispatch({type: 'endSet', winner: 'us'});

    expect(recorder.getState().setsWon).toEqual({us: 1, them: 0});
    expect(getScore(recorder)).toEqual([10, 12]);
  });

  test('End Match counts the unfinished set for nobody', () => {
    const recorder = playToScore(startTestMatch(), 20, 3);

    recorder.dispatch({type: 'updateMatch', changes: {endedManually: true}});

    expect(recorder.getState()).toMatchObject({
      status: 'final',
      setsWon: {us: 0, them: 0},
    });
  });
});

describe('the next set', () => {
  test('is served first by the other team', () => {
    const recorder = startNextSet(playSets(startTestMatch(), 'us'));

    expect(getLastSet(recorder).current.servingTeam).toBe('them');
  });

  test.each([
    ['setStillLive', [], {}],
    ['matchFinished', ['us', 'us'], {}],
    ['incompleteLineup', ['us'], {lineup: TEST_SETUP.lineup.slice(1)}],
    ['liberoInLineup', ['us'], {liberoIds: [TEST_SETUP.lineup[0]]}],
    ['liberoLimit', ['us'], {liberoIds: ['player-3', 'player-18']}],
  ])('is refused with %s', (expected, winners, setup) => {
    const recorder = playSets(startTestMatch(), ...winners);

    expect(
      recorder.dispatch({type: 'startSet', setup: {...TEST_SETUP, ...setup}}),
    ).toBe(expected);
  });
});
