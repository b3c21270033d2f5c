import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import {
  buildOpponentAttackTable,
  buildOpponentServeTable,
} from 'formatting/tables/opponentTables';
import {buildPointsTable} from 'formatting/tables/pointsTable';
import {
  buildPassRatingTable,
  buildServeRatingTable,
  buildSideOutByPassTable,
} from 'formatting/tables/ratingTables';
import {buildRotationTable} from 'formatting/tables/rotationTable';
import {createMatchState} from 'operations/matches';
import {analyzeMatch} from 'stats/analyzeMatch';
import {findMetricRallies} from 'stats/metrics';
import {buildMatchReport} from 'stats/report';

import {createRandom} from '../../../dev/sample/random';
import {simulateMatch} from '../../../dev/sample/simulateMatch';
import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {
  buildTestReport,
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
  TEST_ROSTER,
  TEST_SEASON,
} from '../../support/matches';
import {
  buildReceivingReport,
  getCell,
  markLatestSpot,
} from '../../support/reports';

const findRallyNumbers = (report, metric) =>
  findMetricRallies(report.sets, metric).map(({entry}) => entry.after.rallySeq);

describe('in a simulated match', () => {
  const environment = createSimulatedEnvironment('metrics');
  const state = simulateMatch(
    createMatchState(TEST_SEASON, {opponent: 'Eastside'}, environment),
    {
      players: TEST_PLAYERS,
      environment,
      random: createRandom(7),
    },
  );
  const report = buildMatchReport(TEST_ROSTER, analyzeMatch(state));

  // Each of these counts grows by at most one in a rally.
  test.each([
    buildBoxScoreTable(report, [
      'kills',
      'attackErrors',
      'assists',
      'serveAttempts',
      'receptions',
      'soloBlocks',
    ]),
    buildPointsTable(report),
    buildRotationTable(report, 'rotations', ['pointsWon', 'pointsLost']),
    buildRotationTable(report, 'setterZones', ['pointsWon', 'pointsLost']),
    buildPassRatingTable(report),
    buildServeRatingTable(report),
    buildOpponentAttackTable(report),
    buildOpponentServeTable(report),
  ])(
    'each count in $title equals its number of rallies',
    ({rows, footerRows}) => {
      const countCells = [...rows, ...footerRows]
        .flatMap(({cells}) => cells)
        .filter(({detail, value}) => detail === null && value > 0);
      expect(countCells).not.toEqual([]);
      expect(
        countCells.map(({metric}) => findRallyNumbers(report, metric).length),
      ).toEqual(countCells.map(({value}) => value));
    },
  );
});

test('lists a rally once when it holds two of the counted attacks', () => {
  const report = buildReceivingReport(
    'opp 7 5 12 opp 7 5 12 kill',
    'opp 7 5 9 kill',
  );
  const {metric} = getCell(
    buildBoxScoreTable(report),
    '12 Ortiz',
    'attackAttempts',
  );
  expect(findRallyNumbers(report, metric)).toEqual([1]);
});

test('lists both won and lost rallies for a percentage', () => {
  const report = buildReceivingReport(
    'opp 7/3 5 12 kill',
    'opp 7/1 5 12 kill',
    'opp 7/3 5 12 error',
  );
  const {metric} = getCell(
    buildSideOutByPassTable(report),
    'Pass rated 3',
    'sideOutRate',
  );
  expect(findRallyNumbers(report, metric)).toEqual([1, 3]);
});

test('lists only rated passes for a pass average', () => {
  const report = buildReceivingReport('opp 7 5 12 kill', 'opp 7/2 5 12 kill');
  const {metric} = getCell(
    buildBoxScoreTable(report),
    '7 Novak',
    'passAverage',
  );
  expect(findRallyNumbers(report, metric)).toEqual([2]);
});

test.each([
  [1, [1]],
  [null, [2]],
])('lists the rallies with a serve in zone %s', (zone, expectedNumbers) => {
  const recorder = markLatestSpot(
    playEvents(startTestMatch(), 'ace'),
    0.9,
    0.9,
  );
  markLatestSpot(playEvents(recorder, 'serve-error'), 0.9, 1.1);
  const metric = {source: 'spots', filter: {team: 'us', skill: 'serve', zone}};
  expect(findRallyNumbers(buildTestReport(recorder), metric)).toEqual(
    expectedNumbers,
  );
});
