import {
  getPlayerCounts,
  playEvents,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';

const END_MATCH = {type: 'updateMatch', changes: {endedManually: true}};

const startThirdSet = () =>
  startNextSet(playSets(startTestMatch(), 'us', 'them'));

test('End Match leaves a set without events out of sets played', () => {
  const recorder = startThirdSet();

  recorder.dispatch(END_MATCH);

  expect(getPlayerCounts(recorder, 5).setsPlayed).toBe(2);
});

test('End Match keeps an unfinished set that has a rally', () => {
  const recorder = playEvents(startThirdSet(), 'ace');

  recorder.dispatch(END_MATCH);

  expect(getPlayerCounts(recorder, 5).setsPlayed).toBe(3);
});

test('a finished match stays finished when its deciding set is deleted', () => {
  const recorder = playSets(startThirdSet(), 'us');

  recorder.dispatch({type: 'deleteLastSet'});

  expect(recorder.getState()).toMatchObject({
    status: 'final',
    setsWon: {us: 1, them: 1},
  });
});

test('the only recorded set cannot be deleted', () => {
  expect(startTestMatch().dispatch({type: 'deleteLastSet'})).toBe(
    'targetNotFound',
  );
});
