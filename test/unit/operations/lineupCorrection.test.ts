import {listCorrectionActions} from 'operations/lineupCorrection';

import {getLastSet, startTestMatch, TEST_SETUP} from '../../support/matches';

/** Sets the score to 11–9 with `serve`, corrects the start to their serve in rotation 2, and returns the snapshot. */
function correctAfterAdjustment(serve) {
  const recorder = startTestMatch();
  recorder.dispatch({type: 'adjustScore', usScore: 11, themScore: 9, ...serve});
  const setup = {...TEST_SETUP, firstServer: 'them', startRotation: 2};
  recorder.dispatch(...listCorrectionActions(getLastSet(recorder).log, setup));
  return getLastSet(recorder).current;
}

test('a correction reaches a set that was joined late', () => {
  expect(
    correctAfterAdjustment({servingTeam: 'us', rotation: 1}),
  ).toMatchObject({usScore: 11, servingTeam: 'them', rotation: 2});
});

test('a correction leaves a rotation that was confirmed separately', () => {
  expect(
    correctAfterAdjustment({servingTeam: 'us', rotation: 4}),
  ).toMatchObject({servingTeam: 'us', rotation: 4});
});
