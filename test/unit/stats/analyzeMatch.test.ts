import {
  buildTestReport,
  getPlayerCounts,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';

const adjustScore = (usScore, themScore) => ({
  type: 'adjustScore',
  usScore,
  themScore,
  servingTeam: 'us',
  rotation: 1,
});

describe('sets played', () => {
  const startSecondSet = () =>
    startNextSet(playToScore(startTestMatch(), 25, 0));

  test.each([
    ['a forfeit', {type: 'endSet', winner: 'us'}],
    ['a typed final score', adjustScore(25, 20)],
    ['End Match', {type: 'updateMatch', changes: {endedManually: true}}],
  ])('leave out a set with no rally that was ended by %s', (_name, action) => {
    const recorder = startSecondSet();
    recorder.dispatch(action);
    expect(getPlayerCounts(recorder, 12).setsPlayed).toBe(1);
  });

  test('include the set in progress before its first rally', () => {
    expect(buildTestReport(startSecondSet()).boxScore.total.setsPlayed).toBe(2);
  });
});

test('a lowered score is counted apart from points without a rally', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'ace', 'ace');
  recorder.dispatch(adjustScore(1, 0));
  recorder.dispatch(adjustScore(5, 0));
  expect(buildTestReport(recorder).totals.points.us).toMatchObject({
    ace: 3,
    removed: -2,
    unrecorded: 4,
  });
});
