import {buildScoreFlow} from 'stats/scoreFlow';

import {
  buildTestReport,
  playEvents,
  startTestMatch,
} from '../../support/matches';
import {repeatRally} from '../../support/reports';

const buildFirstSetFlow = recorder =>
  buildScoreFlow(buildTestReport(recorder).sets[0]);
const playFlow = (...events) =>
  buildFirstSetFlow(playEvents(startTestMatch(), ...events));

test('follows our lead from 0–0 through each point', () => {
  expect(
    playFlow('ace', 'serve-error', 'ace').points.map(({lead}) => lead),
  ).toEqual([0, 1, 0, -1]);
});

test('positions a timeout at the score at which it was called', () => {
  expect(playFlow('ace', 'ace', 'timeout them', 'ace').timeouts).toEqual([
    {team: 'them', pointCount: 2, lead: 2},
  ]);
});

test('continues a run across a timeout', () => {
  expect(
    playFlow('ace', 'ace', 'timeout them', 'ace', 'ace').runs,
  ).toMatchObject([{team: 'us', start: {usScore: 0}, end: {usScore: 4}}]);
});

test('does not highlight a run of three', () => {
  expect(playFlow(...repeatRally(3, 'ace')).runs).toEqual([]);
});

test('ends a run at a score adjustment', () => {
  const recorder = playEvents(startTestMatch(), 'ace', 'ace');
  recorder.dispatch({
    type: 'adjustScore',
    usScore: 5,
    themScore: 5,
    servingTeam: 'us',
    rotation: 1,
  });
  expect(buildFirstSetFlow(playEvents(recorder, 'ace', 'ace')).runs).toEqual(
    [],
  );
});
