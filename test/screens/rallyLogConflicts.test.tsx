import {screen} from '@testing-library/react-native';

import {setRallyOutcome} from 'rules/outcomes';

import {
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../support/matches';
import {
  getRallyRow,
  getSetScore,
  launchLiveMatch,
  openRally,
  openRallyLog,
  pressButtons,
  selectChoice,
} from '../support/rallyLog';

// Jest's window is a tablet's, where conflicts and their fixes are listed beside the log.
const CONFLICT_HEADING = /^Set \d: /;

const getEvent = (recorder, setIndex, eventIndex) =>
  recorder.getState().log.sets[setIndex].events.at(eventIndex);

function deleteEvent(recorder, eventIndex) {
  recorder.dispatch({
    type: 'deleteEvent',
    eventId: getEvent(recorder, 0, eventIndex).id,
  });
  return recorder;
}

function changeOutcome(recorder, eventIndex, outcome) {
  recorder.dispatch({
    type: 'replaceEvent',
    event: setRallyOutcome(getEvent(recorder, 0, eventIndex), outcome),
  });
  return recorder;
}

function expectNoConflicts() {
  expect(screen.getByTestId('log-list')).toBeOnTheScreen();
  expect(screen.queryByText(CONFLICT_HEADING)).toBeNull();
}

describe('a serve out of order', () => {
  beforeEach(async () => {
    const recorder = playEvents(startTestMatch(), 'ace', 'kill', 'ace');
    await openRallyLog(changeOutcome(recorder, 0, 'serveError'));
  });

  test('is flagged on its row', () => {
    expect(getRallyRow(2)).toHaveTextContent(/Serve is out of order/);
  });

  test('is explained in plain words', () => {
    expect(screen.getByText(CONFLICT_HEADING)).toHaveTextContent(
      'Set 1: Serve is out of order',
    );
    expect(
      screen.getByText(
        'Rally 2 was played on our serve in rotation 1, but the points before it lead to their serve in rotation 1.',
      ),
    ).toBeOnTheScreen();
  });

  test('previews each rally that re-rotating would change', async () => {
    await pressButtons('Re-rotate later rallies');
    expect(screen.getByLabelText('Re-rotate 2 rallies?')).toHaveTextContent(
      /2#5 served · Rot 1They served · Rot 13#5 served · Rot 1#12 served · Rot 2/,
    );
  });

  test('is resolved by re-rotating', async () => {
    await pressButtons('Re-rotate later rallies', 'Re-rotate');
    expect(getRallyRow(3)).toHaveTextContent(/Ace by 12 Ortiz/);
    expectNoConflicts();
  });

  test('is resolved by keeping the rallies as played', async () => {
    await pressButtons('Keep as played', 'Keep');
    expect(getRallyRow(3)).toHaveTextContent(/Ace by 5 Lund/);
    expectNoConflicts();
  });
});

describe('an earlier set without a winner', () => {
  let loadState;
  beforeEach(async () => {
    const recorder = startNextSet(playToScore(startTestMatch(), 25, 0));
    loadState = await openRallyLog(deleteEvent(recorder, -1));
  });

  test('is resolved by inserting the missing rally', async () => {
    await pressButtons('Insert the missing rally', 'Ace', 'Save', 'Save');
    expect(getSetScore()).toBe('25–0');
    expectNoConflicts();
  });

  test('is resolved by saying who won, which adds no point', async () => {
    await pressButtons('Say who won');
    selectChoice('Set won by', 'Falcons');
    await pressButtons('Save');
    expect((await loadState()).sets[0]).toMatchObject({
      winner: 'us',
      current: {usScore: 24},
    });
    expectNoConflicts();
  });
});

test('points after the end of a set are deleted together', async () => {
  const recorder = playToScore(startTestMatch(), 24, 0);
  playEvents(recorder, 'serve-error', 'ace', 'ace');
  await openRallyLog(changeOutcome(recorder, 24, 'ace'));
  await pressButtons('Delete the extra points', 'Delete');
  expect(getSetScore()).toBe('25–0');
  expectNoConflicts();
});

test('a touch by a player on the bench is resolved by inserting a substitution', async () => {
  const recorder = playEvents(startTestMatch(), 'sub 15 2', 'opp 3 5 2 kill');
  await openRallyLog(deleteEvent(recorder, 0));
  await pressButtons('Insert a substitution');
  selectChoice('Going out', '15 Adeyemi');
  selectChoice('Coming in', '2 Raman');
  await pressButtons('Save');
  expectNoConflicts();
});

test('a substitution that no longer fits is resolved by deleting it', async () => {
  const recorder = playEvents(startTestMatch(), 'sub 15 2', 'ace', 'sub 2 15');
  await openRallyLog(deleteEvent(recorder, 0));
  await pressButtons('Correct the substitution', 'Delete', 'Delete');
  expectNoConflicts();
});

test('a set after the end of the match leads to the set before it', async () => {
  const recorder = startTestMatch({match: {bestOf: 3}});
  startNextSet(playToScore(recorder, 25, 0));
  playToScore(recorder, 2, 1).dispatch({type: 'endSet', winner: 'them'});
  startNextSet(recorder).dispatch({
    type: 'replaceEvent',
    event: {...getEvent(recorder, 1, -1), winner: 'us'},
  });
  await openRallyLog(recorder);
  await pressButtons('Check the set before');
  expect(getSetScore()).toBe('2–1');
});

describe('after the match point is deleted', () => {
  let loadState;
  beforeEach(async () => {
    const recorder = startTestMatch({match: {bestOf: 3}});
    playToScore(startNextSet(playToScore(recorder, 25, 0)), 24, 0);
    loadState = await launchLiveMatch(recorder);
    await pressButtons('Ace', 'More', 'Rally Log');
    await screen.findByTestId('log-list');
    await openRally(25);
    await pressButtons('Delete rally', 'Delete');
  });

  test('the match stays finished', async () => {
    expect(getSetScore()).toBe('24–0');
    expect((await loadState()).status).toBe('final');
  });

  test('the match can be resumed on Live', async () => {
    await pressButtons('Resume match', 'Opponent', 'Opponent Point');
    expect(await loadState()).toMatchObject({
      status: 'live',
      sets: [{}, {current: {usScore: 24, themScore: 1}}],
    });
  });
});
