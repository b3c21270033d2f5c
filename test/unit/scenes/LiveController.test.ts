import {LiveController} from 'scenes/match/live/model/LiveController';

import {
  getPlayerId,
  getScore,
  playEvents,
  startTestMatch,
} from '../../support/matches';

let recorder;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  recorder = startTestMatch();
  controller = new LiveController(
    recorder,
    {playersById: new Map(), teamNames: {us: 'Falcons', them: 'Eastside'}},
    {confirmTap() {}, confirmOutcome() {}},
  );
  controller.connect();
  controller.recordOutcome('ace');
});

test('a bounce within 250 ms scores once', () => {
  jest.advanceTimersByTime(249);
  controller.recordOutcome('ace');
  expect(getScore(recorder)).toEqual([1, 0]);
});

test('the outcomes are enabled again after 250 ms', () => {
  jest.advanceTimersByTime(250);
  expect(controller.getState().areOutcomesLocked).toBe(false);
});

test('another tap unlocks the outcomes at once', () => {
  controller.dispatch({type: 'recordTouch', playerId: getPlayerId(5)});
  controller.recordOutcome('ace');
  expect(getScore(recorder)).toEqual([2, 0]);
});

test('a touch opens its prompt at once', () => {
  controller.dispatch({type: 'recordTouch', playerId: getPlayerId(5)});
  expect(controller.getState().ratingPrompt).toEqual({
    passerId: null,
    rating: null,
  });
});

test('a tap on the idle court changes nothing', () => {
  controller.undo();
  const view = controller.getState();
  controller.markSpot({x: 0.5, y: 0.5});
  expect(controller.getState()).toBe(view);
});

test.each([
  {type: 'ratePass', rating: 2},
  {type: 'markSpot', spot: {x: 0.5, y: 0.5}},
  {type: 'toggleSentFree'},
])('$type does not reach a rally that a point without one followed', action => {
  playEvents(recorder, '5 opp 3 5 12 opp opp-point');
  controller.dispatch({type: 'awardPoint', pointTo: 'us', cause: 'unrecorded'});
  const {log} = recorder.getState();
  controller.dispatch(action);
  expect(recorder.getState().log).toBe(log);
});

test('toggleSentFree does not reach a replayed rally', () => {
  playEvents(recorder, '5 opp 3 5 12');
  controller.dispatch({type: 'recordOutcome', outcome: 'replay'});
  const {log} = recorder.getState();
  controller.dispatch({type: 'toggleSentFree'});
  expect(recorder.getState().log).toBe(log);
});
