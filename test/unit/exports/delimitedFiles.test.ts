import {parse} from 'csv-parse/sync';

import {writeBoxScoreCsv} from 'exports/csv/boxScoreCsv';
import {listTouchesCsvParts} from 'exports/csv/touchesCsv';
import {writeMaxPreps} from 'exports/maxPreps';
import {buildSeasonReport} from 'stats/report';

import {
  buildSimulatedReport,
  buildSpecialNamesReport,
  SPECIAL_NAMES,
  sumValues,
} from '../../support/exports';
import {
  buildTestReport,
  playEvents,
  startTestMatch,
  TEST_ROSTER,
} from '../../support/matches';

const report = buildSimulatedReport();
const {total} = report.boxScore;

const readCsv = (text, options = {}) =>
  parse(text, {bom: true, columns: true, ...options});
const writeTouchesCsv = source =>
  listTouchesCsvParts(source)
    .map(writePart => writePart())
    .join('');

describe('MaxPreps', () => {
  const rows = readCsv(writeMaxPreps(report), {delimiter: '|'});

  test.each([
    ['AttacksKills', total.attack.kills],
    ['AttacksErrors', total.attack.errors],
    ['AttacksAttempts', total.attack.attempts],
    ['TotalServes', total.serveAttempts],
    ['ServingAces', total.aces],
    ['ServingPoints', report.allRotations.servePoints],
    ['ServingReceivedSuccess', total.receptions - total.receptionErrors],
    ['BlocksAssists', total.blockAssists],
    ['Assists', total.assists],
    ['Digs', total.digs],
  ])('%s sums to the box score', (field, expectedSum) => {
    expect(sumValues(rows.map(row => row[field]))).toBe(expectedSum);
  });

  test('without a supplier id, line 1 is the 19 field names', () => {
    expect(writeMaxPreps(report)).toMatch(/^Jersey(\|[A-Za-z]+){18}\r\n/);
  });

  test('an endings-only match has no field for balls kept in play', () => {
    const recorder = playEvents(
      startTestMatch({match: {endingsOnly: true}}),
      '12 kill',
    );
    expect(writeMaxPreps(buildTestReport(recorder))).not.toMatch(
      /\|(AttacksAttempts|ServingReceivedSuccess|BallHandlingAttempt|Digs)\|/,
    );
  });

  test('a supplier id stands alone on line 1', () => {
    expect(writeMaxPreps(report, ' abc-123 ')).toMatch(/^abc-123\r\nJersey\|/);
  });
});

describe('box score CSV', () => {
  test('the Total row equals the box score', () => {
    expect(
      readCsv(writeBoxScoreCsv(report), {cast: true}).at(-1),
    ).toMatchObject({
      Player: 'Total',
      K: total.attack.kills,
      E: total.attack.errors,
      TA: total.attack.attempts,
      D: total.digs,
    });
  });

  test('it starts with a byte-order mark', () => {
    expect(writeBoxScoreCsv(report)).toMatch(/^\ufeffNumber,Player,/);
  });

  test('a negative efficiency stays a number', () => {
    const recorder = playEvents(
      startTestMatch(),
      `5${' opp 3 5 12'.repeat(8)} error`,
    );
    expect(writeBoxScoreCsv(buildTestReport(recorder))).toContain(
      '12,Ana Ortiz,1,0,1,8,-.125,',
    );
  });

  test('names stay text', () => {
    const names = readCsv(writeBoxScoreCsv(buildSpecialNamesReport())).map(
      row => row.Player,
    );
    expect(names).toEqual(
      expect.arrayContaining(
        SPECIAL_NAMES.map(name => (name === '=1+1' ? "'=1+1" : name)),
      ),
    );
  });
});

describe('touches CSV', () => {
  const ourRows = readCsv(writeTouchesCsv(report)).filter(
    row => row.Team === 'us',
  );

  test.each([
    [
      'kills',
      row => row['Attack attempt'] === '1' && row.Result === 'point',
      total.attack.kills,
    ],
    [
      'attack attempts',
      row => row['Attack attempt'] === '1',
      total.attack.attempts,
    ],
    ['serves', row => row.Kind === 'serve', total.serveAttempts],
    ['receptions', row => row.Reception === '1', total.receptions],
    ['assists', row => row.Assist === '1', total.assists],
  ])('its %s equal the box score', (_name, isCounted, expectedCount) => {
    expect(ourRows.filter(isCounted)).toHaveLength(expectedCount);
  });

  test('a season has one header and the rows of every match', () => {
    const season = buildSeasonReport(TEST_ROSTER, [
      ...report.matches,
      ...buildTestReport(startTestMatch()).matches,
      ...report.matches,
    ]);
    expect(
      readCsv(writeTouchesCsv(season)).filter(row => row.Team === 'us'),
    ).toHaveLength(2 * ourRows.length);
  });

  test('a formula in a name is escaped', () => {
    expect(
      readCsv(writeTouchesCsv(buildSpecialNamesReport())).find(
        row => row.Number === '9',
      ),
    ).toMatchObject({Player: "'=1+1", Opponent: SPECIAL_NAMES[1]});
  });
});
