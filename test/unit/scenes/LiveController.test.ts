import {LiveController} from 'scenes/match/live/model/LiveController';

import {getPlayerId, getScore, startTestMatch} from '../../support/matches';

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
  expect(controller.getState().enabledOutcomes).toHaveLength(8);
});

test('another tap unlocks the outcomes at once', () => {
  controller.dispatch({type: 'recordTouch', playerId: getPlayerId(5)});
  controller.recordOutcome('ace');
  expect(getScore(recorder)).toEqual([2, 0]);
});
