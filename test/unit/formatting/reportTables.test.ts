import {buildBoxScoreTable} from 'formatting/tables/boxScoreTable';
import {
  buildOpponentAttackTable,
  buildOpponentComparisonTable,
  buildOpponentErrorTable,
  buildServeTargetTable,
} from 'formatting/tables/opponentTables';
import {buildPointsTable} from 'formatting/tables/pointsTable';
import {
  buildAttackPhaseTable,
  buildPassRatingTable,
  buildServeRatingTable,
  buildSetDistributionTable,
  buildSideOutByPassTable,
} from 'formatting/tables/ratingTables';
import {buildRotationTable} from 'formatting/tables/rotationTable';
import {sortRows} from 'formatting/tables/sortRows';
import {analyzeMatch} from 'stats/analyzeMatch';
import {BOX_SCORE_SUMMARY_IDS} from 'stats/boxScoreColumns';
import {buildSeasonReport} from 'stats/report';

import {
  buildTestReport,
  playEvents,
  startTestMatch,
  TEST_ROSTER,
} from '../../support/matches';
import {
  buildReceivingReport,
  buildServingReport,
  getCell,
  getCellText,
  listRowLabels,
  playInRotationOne,
  repeatRally,
  tagLatestOpponent,
} from '../../support/reports';

const buildTestSeasonReport = (...recorders) =>
  buildSeasonReport(
    TEST_ROSTER,
    recorders.map(recorder => analyzeMatch(recorder.getState())),
  );

const listAttackRallies = (jersey, {kills, errors, attempts}) => [
  ...repeatRally(kills, `opp 7 5 ${jersey} kill`),
  ...repeatRally(errors, `opp 7 5 ${jersey} error`),
  ...repeatRally(attempts - kills - errors, `opp 7 5 ${jersey} opp opp-point`),
];

describe('box score table', () => {
  test('has the conventional columns in its summary', () => {
    const {columns} = buildBoxScoreTable(
      buildServingReport('ace'),
      BOX_SCORE_SUMMARY_IDS,
    );
    expect(columns.map(({abbreviation}) => abbreviation).join(', ')).toBe(
      'SP, K, E, TA, EFF, A, SA, SE, RE, D, BS, BA, BE, BHE, PTS, SET, SRV, REC, Pass avg',
    );
  });

  test('totals hitters with 5-2-10 and 3-1-10 as .250', () => {
    const report = buildReceivingReport(
      ...listAttackRallies(12, {kills: 5, errors: 2, attempts: 10}),
      ...listAttackRallies(9, {kills: 3, errors: 1, attempts: 10}),
    );
    expect(getCellText(buildBoxScoreTable(report), 'Total', 'efficiency')).toBe(
      '.250',
    );
  });

  test('divides a season’s summed counts, so 3 of 10 and 14 of 20 are .567', () => {
    const playMatch = (kills, attempts) =>
      playInRotationOne(
        startTestMatch(),
        'them',
        ...listAttackRallies(12, {kills, errors: 0, attempts}),
      );
    const table = buildBoxScoreTable(
      buildTestSeasonReport(playMatch(3, 10), playMatch(14, 20)),
    );
    expect(getCellText(table, '12 Ortiz', 'efficiency')).toBe('.567');
  });

  test('counts a double block once for each blocker and once in the Total row', () => {
    const table = buildBoxScoreTable(buildServingReport('5 opp 9 15 block'));
    expect(
      ['9 Kim', '15 Adeyemi', 'Total'].map(label =>
        getCellText(table, label, 'blocks'),
      ),
    ).toEqual(['1', '1', '1']);
  });

  test('credits a kill without taps to the Team row', () => {
    expect(
      getCellText(
        buildBoxScoreTable(buildReceivingReport('kill')),
        'Team',
        'kills',
      ),
    ).toBe('1');
  });

  test('shows a per-set rate with its count and sets', () => {
    expect(
      getCellText(
        buildBoxScoreTable(buildServingReport('ace', 'ace')),
        '5 Lund',
        'acesPerSet',
      ),
    ).toBe('2 in 1, 2.00');
  });

  test('shows the efficiency’s own counts when endings-only rallies are left out of it', () => {
    const recorder = playInRotationOne(
      startTestMatch(),
      'them',
      'opp 7 5 12 error',
    );
    recorder.dispatch({type: 'updateMatch', changes: {endingsOnly: true}});
    playInRotationOne(recorder, 'them', '12 kill');
    expect(
      getCellText(
        buildBoxScoreTable(buildTestReport(recorder)),
        '12 Ortiz',
        'efficiency',
      ),
    ).toBe('0–1–1, -1.000');
  });

  test('gives a zero count no metric', () => {
    expect(
      getCell(buildBoxScoreTable(buildServingReport('ace')), '5 Lund', 'kills')
        .metric,
    ).toBeNull();
  });
});

describe('points table', () => {
  test('lists only the causes that occurred', () => {
    expect(
      listRowLabels(buildPointsTable(buildServingReport('ace', 'serve-error'))),
    ).toEqual(['Aces', 'Opponent serve errors', 'Total']);
  });

  test('includes a point without a rally in the total', () => {
    const recorder = playInRotationOne(startTestMatch(), 'us', 'ace');
    recorder.dispatch({type: 'awardPoint', pointTo: 'us', cause: 'unrecorded'});
    expect(
      getCellText(buildPointsTable(buildTestReport(recorder)), 'Total', 'us'),
    ).toBe('2');
  });
});

describe('rotation table', () => {
  const tenReceives = [
    ...repeatRally(4, 'opp 7 5 12 kill'),
    ...repeatRally(2, 'serve-error'),
    ...repeatRally(4, 'opp 7 error'),
  ];

  test('counts their missed serves as side-outs', () => {
    const table = buildRotationTable(
      buildReceivingReport(...tenReceives),
      'rotations',
    );
    expect(getCellText(table, 'Rotation 1', 'sideOutRate')).toBe(
      '6 of 10, 60%',
    );
  });

  test('counts only kills as first-ball side-outs', () => {
    const table = buildRotationTable(
      buildReceivingReport(...tenReceives),
      'rotations',
    );
    expect(getCellText(table, 'Rotation 1', 'firstBallSideOutRate')).toBe(
      '4 of 10, 40%',
    );
  });

  test('shows a dash for a rotation with no receives', () => {
    expect(
      getCellText(
        buildRotationTable(buildServingReport('ace'), 'rotations'),
        'Rotation 1',
        'sideOutRate',
      ),
    ).toBe('—');
  });

  test('groups rotation 2 under the setter in zone 6', () => {
    const recorder = playEvents(
      startTestMatch({setup: {startRotation: 2}}),
      'ace',
    );
    expect(
      getCellText(
        buildRotationTable(buildTestReport(recorder), 'setterZones'),
        'Setter in 6',
        'servePointRate',
      ),
    ).toBe('1 of 1, 100%');
  });
});

describe('rating tables', () => {
  test('shows how many passes the average is based on', () => {
    const report = buildReceivingReport(
      'opp 7/3 5 12 kill',
      'opp 7/2 5 12 kill',
      'opp 7 5 12 kill',
    );
    expect(
      getCellText(buildPassRatingTable(report), '7 Novak', 'passAverage'),
    ).toBe('2 of 3 rated, 2.50');
  });

  test('withholds a serve average when only the ace is rated', () => {
    const report = buildServingReport('ace', '5 opp opp-point');
    expect(
      getCellText(buildServeRatingTable(report), '5 Lund', 'serveAverage'),
    ).toBe('1 of 2 rated, —');
  });

  test('gives the side-out rate for each pass rating', () => {
    const report = buildReceivingReport(
      'opp 7/3 5 12 kill',
      'opp 7/3 5 12 error',
      'opp 7/1 5 12 kill',
    );
    expect(
      getCellText(
        buildSideOutByPassTable(report),
        'Pass rated 3',
        'sideOutRate',
      ),
    ).toBe('1 of 2, 50%');
  });

  test('separates hitting off reception from hitting in transition', () => {
    const table = buildAttackPhaseTable(
      buildReceivingReport('opp 7 5 12 opp 7 5 12 kill'),
    );
    expect(table.rows[0].cells.map(({detail}) => detail)).toEqual([
      '0–0–1',
      '1–0–1',
    ]);
  });

  test('gives each hitter’s share of the sets', () => {
    const report = buildReceivingReport(
      ...repeatRally(3, 'opp 7 5 12 kill'),
      'opp 7 5 9 kill',
    );
    expect(
      getCellText(buildSetDistributionTable(report), '12 Ortiz', 'setShare'),
    ).toBe('3 of 4, 75%');
  });
});

describe('opponent tables', () => {
  function playOpponentKills(opponent, opponentNumbers) {
    const recorder = startTestMatch({match: {opponent}});
    for (const opponentNumber of opponentNumbers) {
      tagLatestOpponent(
        playInRotationOne(recorder, 'us', '5 opp opp-point'),
        opponentNumber,
      );
    }
    return recorder;
  }

  test('splits kills by tagged number and keeps untagged ones as Unknown', () => {
    const table = buildOpponentAttackTable(
      buildTestReport(playOpponentKills('Eastside', [11, null, 11, null, 11])),
    );
    expect(
      ['#11', 'Unknown', 'Total'].map(label =>
        getCellText(table, label, 'kills'),
      ),
    ).toEqual(['3', '2', '5']);
  });

  test('has only the Total row when nobody is tagged', () => {
    expect(
      listRowLabels(
        buildOpponentAttackTable(
          buildTestReport(playOpponentKills('Eastside', [null])),
        ),
      ),
    ).toEqual(['Total']);
  });

  test('does not merge the same number of two opponents', () => {
    const report = buildTestSeasonReport(
      playOpponentKills('Eastside', [11]),
      playOpponentKills('Northgate', [11]),
    );
    expect(listRowLabels(buildOpponentAttackTable(report))).toEqual(['Total']);
  });

  test('compares opponents regardless of letter case', () => {
    const report = buildTestSeasonReport(
      ...['Northgate', 'Eastside', 'EASTSIDE'].map(opponent =>
        playOpponentKills(opponent, [null]),
      ),
    );
    const {rows} = buildOpponentComparisonTable(report);
    expect(rows.map(({label, cells}) => [label, cells[0].detail])).toEqual([
      ['Eastside', '2–0–2'],
      ['Northgate', '1–0–1'],
    ]);
  });

  test('lists the most targeted passer first', () => {
    const report = buildReceivingReport(
      'opp 7 error',
      'opp 21 error',
      'opp 21 error',
    );
    expect(listRowLabels(buildServeTargetTable(report))).toEqual([
      '21 Reyes',
      '7 Novak',
      'Total',
    ]);
  });

  test('counts their blocks', () => {
    expect(
      getCellText(
        buildOpponentErrorTable(buildReceivingReport('opp 7 5 12 blocked')),
        'Total',
        'blocks',
      ),
    ).toBe('1');
  });
});

describe('sortRows', () => {
  test.each([
    ['descending', [0.3, -0.1, null]],
    ['ascending', [-0.1, 0.3, null]],
  ])('puts an undefined ratio last when %s', (direction, expected) => {
    const rows = [null, -0.1, 0.3].map(value => ({cells: [{value}]}));
    expect(
      sortRows(rows, 0, direction).map(({cells}) => cells[0].value),
    ).toEqual(expected);
  });
});
