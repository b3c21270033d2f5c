import {describeReportBasis, listRecordingGaps} from 'formatting/reportBasis';

import {
  buildTestReport,
  playEvents,
  playToScore,
  startTestMatch,
  TEST_SETUP,
} from '../../support/matches';

test('states the rally and set counts', () => {
  const report = buildTestReport(playEvents(startTestMatch(), 'ace', 'ace'));
  expect(describeReportBasis(report)).toBe('Based on 2 rallies in 1 set');
});

describe('listRecordingGaps', () => {
  test('is empty for a fully recorded match', () => {
    expect(
      listRecordingGaps(buildTestReport(playEvents(startTestMatch(), 'ace'))),
    ).toEqual([]);
  });

  test('counts endings-only rallies', () => {
    const recorder = playEvents(
      startTestMatch({match: {endingsOnly: true}}),
      '12 kill',
      '9 kill',
    );
    expect(listRecordingGaps(buildTestReport(recorder))).toEqual([
      expect.stringContaining('2 rallies have only their ending'),
    ]);
  });

  test('counts the points played before recording began', () => {
    const recorder = startTestMatch();
    recorder.dispatch({
      type: 'adjustScore',
      usScore: 11,
      themScore: 9,
      servingTeam: 'us',
      rotation: 1,
    });
    expect(listRecordingGaps(buildTestReport(recorder))).toEqual([
      expect.stringContaining('20 points have no recorded rally'),
    ]);
  });

  test('counts a point moved from one team to the other', () => {
    const recorder = playEvents(startTestMatch(), 'ace');
    recorder.dispatch({
      type: 'adjustScore',
      usScore: 0,
      themScore: 1,
      servingTeam: 'them',
      rotation: 1,
    });
    expect(listRecordingGaps(buildTestReport(recorder))).toEqual([
      expect.stringContaining('1 point has no recorded rally'),
      expect.stringContaining('lowered by 1 point'),
    ]);
  });

  test('reports an unrecorded set without also counting its points', () => {
    const recorder = playToScore(startTestMatch(), 25, 0);
    recorder.dispatch({
      type: 'skipSet',
      setup: TEST_SETUP,
      winner: 'them',
      score: {us: 20, them: 25},
    });
    expect(listRecordingGaps(buildTestReport(recorder))).toEqual([
      expect.stringContaining('1 set was not recorded'),
    ]);
  });
});
