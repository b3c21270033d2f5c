import {getLastInsertionIndex} from 'rules/logPosition';
import {insertTouch} from 'rules/rally/editing';
import {createTouch} from 'rules/rally/touches';
import {canResumeMatch, getRepairEffects} from 'rules/repairEffects';

import {
  getLastSet,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';

const END_MATCH = {type: 'updateMatch', changes: {endedManually: true}};

test('an inserted touch keeps the offsets in order', () => {
  const rally = {
    touches: [createTouch('a', null, 700), createTouch('b', null, 1500)],
  };
  const {touches} = insertTouch(rally, 1, 'c', null);
  expect(touches.map(({offsetMs}) => offsetMs)).toEqual([700, 700, 1500]);
});

describe('getLastInsertionIndex', () => {
  test('follows a finished rally', () => {
    const recorder = playEvents(startTestMatch(), 'ace');
    expect(getLastInsertionIndex(getLastSet(recorder))).toBe(1);
  });

  test('precedes an open rally', () => {
    const recorder = playEvents(startTestMatch(), 'ace', '5 opp');
    expect(getLastInsertionIndex(getLastSet(recorder))).toBe(1);
  });

  test('precedes a manual end of the set', () => {
    const recorder = playEvents(startTestMatch(), 'ace');
    recorder.dispatch({type: 'endSet', winner: 'us'});
    expect(getLastInsertionIndex(getLastSet(recorder))).toBe(1);
  });
});

test('a conflict that predates a repair is not reported as new', () => {
  const recorder = playEvents(
    startTestMatch(),
    'serve-error',
    'ace',
    'timeout us',
  );
  const [firstRally, , timeout] = getLastSet(recorder).log.events;
  const initial = recorder.getState();
  recorder.dispatch({type: 'deleteEvent', eventId: firstRally.id});
  const conflicting = recorder.getState();
  const later = recorder.preview({type: 'deleteEvent', eventId: timeout.id});
  expect(getRepairEffects(initial, conflicting, 0).newConflicts).toHaveLength(
    1,
  );
  expect(getRepairEffects(conflicting, later, 0).newConflicts).toEqual([]);
});

describe('canResumeMatch', () => {
  test('is true for a match that was ended early', () => {
    const recorder = startTestMatch();
    recorder.dispatch(END_MATCH);
    expect(canResumeMatch(recorder.getState())).toBe(true);
  });

  test('is false when the sets decide the match', () => {
    const recorder = startTestMatch({match: {bestOf: 3}});
    playToScore(startNextSet(playToScore(recorder, 25, 0)), 25, 0);
    recorder.dispatch(END_MATCH);
    expect(canResumeMatch(recorder.getState())).toBe(false);
  });
});
