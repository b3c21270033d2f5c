import {findMomentum} from 'stats/momentum';

import {
  buildTestReport,
  playEvents,
  playToScore,
  startTestMatch,
} from '../../support/matches';
import {playInRotationOne, repeatRally} from '../../support/reports';

const OUR_KILL = 'opp 3 5 12 kill';
const THEIR_ACE = 'opp 7 error';

const playReceptions = (...rallies) =>
  playInRotationOne(startTestMatch(), 'them', ...rallies);
const getMomentum = recorder =>
  findMomentum(buildTestReport(recorder).sets.at(-1));

test('there is no momentum before the first point', () => {
  expect(getMomentum(playEvents(startTestMatch(), '5 opp 3'))).toBeNull();
});

test('a run lists its causes, most frequent first', () => {
  const recorder = playReceptions(
    OUR_KILL,
    'opp 3 5 12 error',
    THEIR_ACE,
    'opp 3 5 9 error',
  );
  expect(getMomentum(recorder)).toMatchObject({
    isRun: true,
    start: {usScore: 1, themScore: 0},
    points: {us: 0, them: 3},
    leadingTeam: 'them',
    causes: [
      {cause: 'attackError', count: 2},
      {cause: 'ace', count: 1},
    ],
  });
});

test('two points in a row are not a run', () => {
  expect(
    getMomentum(playReceptions(OUR_KILL, THEIR_ACE, THEIR_ACE)),
  ).toMatchObject({isRun: false, points: {us: 1, them: 2}});
});

test('without a run it covers the last seven points', () => {
  expect(getMomentum(playToScore(startTestMatch(), 10, 10))).toMatchObject({
    start: {usScore: 7, themScore: 6},
    points: {us: 3, them: 4},
  });
});

test('a run continues across a timeout and a substitution', () => {
  const recorder = playEvents(
    startTestMatch(),
    'ace',
    'timeout them',
    'ace',
    'sub 15 2',
    'ace',
  );
  expect(getMomentum(recorder)).toMatchObject({
    isRun: true,
    points: {us: 3, them: 0},
  });
});

test('a point without a rally counts in a run as unrecorded', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'ace');
  recorder.dispatch({type: 'awardPoint', pointTo: 'us', cause: 'unrecorded'});
  expect(getMomentum(recorder).causes).toEqual([
    {cause: 'ace', count: 2},
    {cause: 'unrecorded', count: 1},
  ]);
});

const SCORE_ADJUSTMENT = {
  type: 'adjustScore',
  usScore: 8,
  themScore: 9,
  servingTeam: 'us',
  rotation: 1,
};

test('a run does not continue across a score adjustment', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'ace');
  recorder.dispatch(SCORE_ADJUSTMENT);
  playEvents(recorder, 'ace');
  expect(getMomentum(recorder)).toMatchObject({
    isRun: false,
    points: {us: 1, them: 0},
  });
});

test('a run is no longer current after a score adjustment', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'ace', 'ace');
  recorder.dispatch(SCORE_ADJUSTMENT);
  expect(getMomentum(recorder)).toBeNull();
});

test('a finished set gives its longest run', () => {
  const recorder = playReceptions(
    ...repeatRally(5, THEIR_ACE),
    ...repeatRally(3, OUR_KILL),
  );
  recorder.dispatch({type: 'endSet', winner: 'us'});
  expect(getMomentum(recorder).points).toEqual({us: 0, them: 5});
});
