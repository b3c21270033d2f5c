import fc from 'fast-check';

import {planMatchUpdate} from 'operations/matchUpdate';
import {DEFAULT_FORMAT} from 'rules/presets';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {
  getLastSet,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';

const environment = createSimulatedEnvironment('update');

const changeRegularSet = scoring => ({
  format: {
    ...DEFAULT_FORMAT,
    regularSet: {...DEFAULT_FORMAT.regularSet, ...scoring},
  },
});

/** Plays one set for each [us, them] score. */
function playSetsToScores(scores, match = {}) {
  const recorder = startTestMatch({match});
  scores.forEach((score, setIndex) =>
    playToScore(setIndex === 0 ? recorder : startNextSet(recorder), ...score),
  );
  return recorder;
}

/** Saves `changes` and returns the effects that were announced. */
function updateMatch(recorder, changes, {includesFinishedSets = false} = {}) {
  const {actions, effects} = planMatchUpdate(
    recorder.getState(),
    {changes, includesFinishedSets},
    environment,
  );
  expect(recorder.dispatch(...actions)).toBeNull();
  return effects;
}

const listResults = recorder =>
  recorder
    .getState()
    .sets.map(({current, winner}) => [
      current.usScore,
      current.themScore,
      winner,
    ]);

test('a change of details has no effect to announce', () => {
  expect(
    updateMatch(
      playSetsToScores([
        [25, 20],
        [3, 2],
      ]),
      {opponent: 'Riverton'},
    ),
  ).toEqual([]);
});

test('a lower target announces the end of the set and of the match', () => {
  const recorder = playSetsToScores([
    [25, 23],
    [21, 15],
  ]);
  expect(updateMatch(recorder, changeRegularSet({target: 21}))).toEqual([
    {type: 'setEnds', setIndex: 1, score: {us: 21, them: 15}},
    {type: 'matchEnds', setsWon: {us: 2, them: 0}},
  ]);
});

test('a set that a new target ends has its open rally voided', () => {
  const recorder = playEvents(playSetsToScores([[21, 15]]), 'opp 3');
  updateMatch(recorder, changeRegularSet({target: 21}));
  expect(getLastSet(recorder).log.events.at(-1).outcome).toBe('replay');
});

test('a lower target announces the points that now follow a set’s end', () => {
  expect(
    updateMatch(playSetsToScores([[25, 10]]), changeRegularSet({target: 21})),
  ).toEqual([{type: 'afterSetEnd', count: 4}]);
});

test('a higher target announces that a finished set is kept', () => {
  expect(
    updateMatch(playSetsToScores([[25, 20]]), changeRegularSet({target: 30})),
  ).toEqual([{type: 'setKept', setIndex: 0, score: {us: 25, them: 20}}]);
});

test('a new starting score rescores only the set in play', () => {
  const recorder = playSetsToScores([
    [25, 20],
    [3, 2],
  ]);
  updateMatch(recorder, changeRegularSet({startingScore: 4}));
  expect(listResults(recorder)).toEqual([
    [25, 20, 'us'],
    [7, 6, null],
  ]);
});

test('more sets announce that a finished match reopens', () => {
  expect(
    updateMatch(
      playSetsToScores([
        [25, 20],
        [25, 20],
      ]),
      {bestOf: 5},
    ),
  ).toEqual([{type: 'matchReopens', setsWon: {us: 2, them: 0}}]);
});

test('fewer sets announce a set that now follows the match’s end', () => {
  const recorder = playSetsToScores(
    [
      [25, 20],
      [25, 20],
      [1, 0],
    ],
    {bestOf: 5},
  );
  expect(updateMatch(recorder, {bestOf: 3})).toEqual([
    {type: 'afterMatchEnd', count: 1},
  ]);
});

test('one undo takes back the change and the events that pin sets', () => {
  const recorder = playSetsToScores([
    [25, 20],
    [3, 2],
  ]);
  const {log} = recorder.getState();
  updateMatch(recorder, changeRegularSet({target: 30, startingScore: 4}));
  recorder.undo();
  expect(recorder.getState().log).toEqual(log);
});

describe('with finished sets included', () => {
  const options = {includesFinishedSets: true};

  test('a higher target reopens only the last set', () => {
    const recorder = playSetsToScores([
      [25, 20],
      [20, 25],
    ]);
    updateMatch(recorder, changeRegularSet({target: 30}), options);
    expect(listResults(recorder)).toEqual([
      [25, 20, 'us'],
      [20, 25, null],
    ]);
  });

  test('best of 5 reopens a third set that ended at 15', () => {
    const recorder = playSetsToScores([
      [25, 20],
      [20, 25],
      [15, 10],
    ]);
    expect(updateMatch(recorder, {bestOf: 5}, options)).toEqual([
      {type: 'setReopens', setIndex: 2, score: {us: 15, them: 10}},
      {type: 'matchReopens', setsWon: {us: 1, them: 1}},
    ]);
  });

  test('a new starting score rescores a set that was ended by hand', () => {
    const recorder = playSetsToScores([[21, 16]]);
    recorder.dispatch({type: 'endSet', winner: 'us'});
    updateMatch(recorder, changeRegularSet({startingScore: 4}), options);
    expect(listResults(recorder)).toEqual([[25, 20, 'us']]);
  });
});

test('no sequence of formats changes a finished set by default', () => {
  const scoring = fc.record({
    target: fc.integer({min: 11, max: 30}),
    cap: fc.constantFrom(null, 30),
    startingScore: fc.nat(10),
  });
  const changes = fc.record({
    bestOf: fc.constantFrom(3, 5),
    format: fc.record({
      fixedSetCount: fc.constantFrom(null, 1, 2, 3, 4, 5),
      regularSet: scoring,
      decidingSet: scoring,
    }),
  });
  fc.assert(
    fc.property(fc.array(changes, {minLength: 1, maxLength: 3}), changeList => {
      const recorder = playSetsToScores([
        [25, 20],
        [24, 26],
        [15, 10],
      ]);
      const expectedResults = listResults(recorder);
      changeList.forEach(change => updateMatch(recorder, change));
      expect(listResults(recorder)).toEqual(expectedResults);
    }),
    {seed: 1, numRuns: 60},
  );
});
