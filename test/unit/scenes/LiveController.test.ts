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
  controller.recordTouch(getPlayerId(5));
  controller.recordOutcome('ace');
  expect(getScore(recorder)).toEqual([2, 0]);
});

describe('after a touch', () => {
  beforeEach(() => {
    jest.advanceTimersByTime(250);
    controller.recordTouch(getPlayerId(5));
  });

  test('the tapped pad shows at once', () => {
    expect(controller.getState().lastTappedPlayerId).toBe(getPlayerId(5));
  });

  test('the rating prompt follows after the next frame', () => {
    jest.advanceTimersByTime(20);
    expect(controller.getState().ratingPrompt).toEqual({
      passerId: null,
      rating: null,
    });
  });

  test('a rating pressed before its prompt is drawn counts', () => {
    controller.answerPrompt({type: 'ratePass', rating: 2});
    expect(controller.getState().ratingPrompt.rating).toBe(2);
  });
});

test('a press on an idle prompt changes nothing', () => {
  const view = controller.getState();
  controller.answerPrompt({type: 'ratePass', rating: 2});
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
  controller.answerPrompt(action);
  expect(recorder.getState().log).toBe(log);
});
