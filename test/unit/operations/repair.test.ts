import {createRally} from 'operations/actions/rallyActions';
import {createMatchState} from 'operations/matches';
import {MatchRecorder} from 'operations/MatchRecorder';
import {findConflicts} from 'rules/conflicts';
import {setRallyOutcome} from 'rules/outcomes';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {
  buildTestReport,
  getLastSet,
  getPlayerCounts,
  getPlayerId,
  getScore,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
  TEST_SEASON,
  TEST_SETUP,
} from '../../support/matches';
import {playSets} from '../../support/playSets';
import {formatCredits, playRally} from '../../support/rallyNotation';

const getEntry = (recorder, eventIndex) =>
  recorder.getState().sets[0].entries[eventIndex];

const listConflictCodes = recorder =>
  findConflicts(recorder.getState()).map(({code}) => code);

const changeOutcome = (recorder, eventIndex, outcome) =>
  recorder.dispatch({
    type: 'replaceEvent',
    event: setRallyOutcome(getEntry(recorder, eventIndex).event, outcome),
  });

const deleteEvent = (recorder, eventIndex) =>
  recorder.dispatch({
    type: 'deleteEvent',
    eventId: getEntry(recorder, eventIndex).event.id,
  });

function insertRally(recorder, eventIndex, outcome) {
  const rally = createRally('inserted', getEntry(recorder, 0).before);
  return recorder.dispatch({
    type: 'insertEvent',
    setIndex: 0,
    eventIndex,
    event: setRallyOutcome(rally, outcome),
  });
}

describe('at 10–8, our rally 4 is given to them', () => {
  let recorder;
  let laterEvents;

  beforeEach(() => {
    const exchanges = Array(8)
      .fill(['opp opp-point', 'opp 3 5 12 kill'])
      .flat();
    recorder = playEvents(startTestMatch(), ...exchanges, 'ace', 'ace');
    laterEvents = getLastSet(recorder).log.events.slice(4);
    changeOutcome(recorder, 3, 'error');
  });

  test('the score becomes 9–9', () => {
    expect(getScore(recorder)).toEqual([9, 9]);
  });

  test('later rallies keep their taps, serve, rotation and winner', () => {
    expect(getLastSet(recorder).log.events.slice(4)).toEqual(laterEvents);
  });

  test('the next rally is flagged for its serve order', () => {
    expect(findConflicts(recorder.getState())).toEqual([
      {code: 'serveOrder', setIndex: 0, eventId: laterEvents[0].id},
    ]);
  });

  test('re-rotating clears the conflict and keeps the score', () => {
    recorder.dispatch({type: 'rerotateSet', setIndex: 0});

    expect(listConflictCodes(recorder)).toEqual([]);
    expect(getLastSet(recorder).current).toMatchObject({
      usScore: 9,
      themScore: 9,
      rotation: 2,
    });
  });
});

describe('re-rotating', () => {
  test("keeps an ace's winner when the serve changes teams", () => {
    const recorder = playEvents(startTestMatch(), 'ace', 'ace');
    changeOutcome(recorder, 0, 'serveError');

    recorder.dispatch({type: 'rerotateSet', setIndex: 0});

    expect(getEntry(recorder, 1).event).toMatchObject({
      servingTeam: 'them',
      outcome: 'serveError',
      pointTo: 'us',
    });
  });

  test('keeps a tapped server', () => {
    const recorder = playEvents(
      startTestMatch(),
      'serve-error',
      'kill',
      '12 opp opp-error',
    );
    changeOutcome(recorder, 0, 'ace');

    recorder.dispatch({type: 'rerotateSet', setIndex: 0});

    expect(getPlayerCounts(recorder, 12).serveAttempts).toBe(1);
  });
});

test('swapping two starters at 3–2 moves implied serves and no tapped touch', () => {
  const recorder = playEvents(
    startTestMatch(),
    'ace',
    '5 opp opp-error',
    'opp/3 opp-point',
    'ace',
    '7 5 12 kill',
  );
  const lineup = [7, 12, 9, 15, 5, 21].map(getPlayerId);

  recorder.dispatch({
    type: 'correctSetSetup',
    setIndex: 0,
    setup: {...TEST_SETUP, lineup},
  });

  expect(getScore(recorder)).toEqual([3, 2]);
  expect(getPlayerCounts(recorder, 7)).toMatchObject({
    serveAttempts: 2,
    aces: 1,
    receptions: 1,
  });
  expect(getPlayerCounts(recorder, 5)).toMatchObject({
    serveAttempts: 1,
    aces: 0,
    assists: 1,
  });
});

test('a rally before a substitution keeps the line-up of its time', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'sub 12 8', 'ace');

  expect(getEntry(recorder, 0).before.lineup).toEqual(TEST_SETUP.lineup);
});

test('recording that starts in set 2 at 11–9 invents no rally and counts one set', () => {
  const environment = createSimulatedEnvironment();
  const recorder = new MatchRecorder(
    createMatchState(TEST_SEASON, {}, environment),
    environment,
  );

  recorder.dispatch(
    {
      type: 'skipSet',
      setup: TEST_SETUP,
      winner: 'us',
      score: {us: 25, them: 20},
    },
    {type: 'startSet', setup: TEST_SETUP},
    {
      type: 'adjustScore',
      usScore: 11,
      themScore: 9,
      servingTeam: 'us',
      rotation: 1,
    },
  );

  expect(recorder.getState().setsWon).toEqual({us: 1, them: 0});
  expect(buildTestReport(recorder).totals).toMatchObject({
    rallyCount: 0,
    setCount: 1,
  });
  expect(getPlayerCounts(recorder, 5).setsPlayed).toBe(1);
});

describe('an inserted rally', () => {
  test('before a score adjustment is not scored twice', () => {
    const recorder = startTestMatch();
    recorder.dispatch({
      type: 'adjustScore',
      usScore: 3,
      themScore: 0,
      servingTeam: 'us',
      rotation: 1,
    });

    insertRally(recorder, 0, 'ace');

    expect(getScore(recorder)).toEqual([3, 0]);
    expect(formatCredits(recorder)).toBe('5: SrvAtt, SA, sr4; Opp: RE');
  });

  test('goes before the open rally', () => {
    const recorder = playRally('us', '5 opp');

    insertRally(recorder, 1, 'ace');

    expect(getLastSet(recorder).log.events.map(({outcome}) => outcome)).toEqual(
      ['ace', null],
    );
  });

  test('needs an outcome', () => {
    expect(insertRally(playRally('us', 'ace'), 0, null)).toBe(
      'impossibleOutcome',
    );
  });
});

describe('conflicts', () => {
  test('a set that now ends sooner flags the surplus rally', () => {
    const recorder = playSets(startTestMatch(), 'us');

    insertRally(recorder, 0, 'ace');

    expect(listConflictCodes(recorder)).toEqual(['afterSetEnd']);
  });

  test('an earlier set that no longer ends is flagged', () => {
    const recorder = startNextSet(playSets(startTestMatch(), 'us'));

    deleteEvent(recorder, 0);

    expect(listConflictCodes(recorder)).toEqual(['setUnfinished']);
  });

  test('a set after the match is decided is flagged', () => {
    const recorder = startNextSet(
      playSets(startTestMatch({match: {bestOf: 5}}), 'us', 'us'),
    );

    recorder.dispatch({type: 'updateMatch', changes: {bestOf: 3}});

    expect(listConflictCodes(recorder)).toEqual(['afterMatchEnd']);
  });

  test("a deleted substitution flags the substitute's touches and the way back", () => {
    const recorder = playEvents(
      startTestMatch(),
      'sub 12 8',
      'opp 3 5 8 kill',
      'sub 8 12',
    );

    deleteEvent(recorder, 0);

    expect(listConflictCodes(recorder)).toEqual([
      'playerNotOnCourt',
      'invalidSubstitution',
    ]);
  });

  test('a match recorded without edits has none', () => {
    const recorder = playToScore(
      startNextSet(playSets(startTestMatch(), 'us')),
      12,
      11,
    );

    expect(listConflictCodes(recorder)).toEqual([]);
  });
});

test('a finished match stays finished when an edit leaves it undecided', () => {
  const recorder = playSets(startTestMatch(), 'us', 'us');

  deleteEvent(recorder, 0);

  expect(recorder.getState().status).toBe('final');
});

test('a set can be corrected after the libero limit was lowered', () => {
  const recorder = startTestMatch();
  const {rules} = recorder.getState().log.match;
  recorder.dispatch({
    type: 'updateMatch',
    changes: {rules: {...rules, liberoLimit: 0}},
  });

  const refusal = recorder.dispatch({
    type: 'correctSetSetup',
    setIndex: 0,
    setup: {...TEST_SETUP, ourSide: 'right'},
  });

  expect(refusal).toBeNull();
});
