import {parse} from 'csv-parse/sync';

import {writeDataVolley} from 'exports/datavolley';
import {countPointsWon} from 'stats/rotationStatistics';

import {
  buildSimulatedReport,
  buildSpecialNamesReport,
} from '../../support/exports';
import {
  buildTestReport,
  playEvents,
  startTestMatch,
} from '../../support/matches';

const report = buildSimulatedReport();
const {total} = report.boxScore;

/** The parser throws when the section's lines differ in field count. */
function readSection(source, sectionName) {
  const text = writeDataVolley(source)
    .split(`[3${sectionName}]\r\n`)[1]
    .split('[3')[0];
  return parse(text, {delimiter: ';'});
}

const readCodes = source => readSection(source, 'SCOUT').map(([code]) => code);
const readRallyCodes = recorder =>
  readCodes(buildTestReport(recorder)).filter(code => !code.endsWith('>LUp'));

test.each([
  [/^\*\d\dA/, total.attack.attempts],
  [/^\*\d\dA.#/, total.attack.kills],
  [/^\*\d\dA.[=/]/, total.attack.errors],
  [/^\*\d\dS/, total.serveAttempts],
  [/^\*\d\dS.#/, total.aces],
  [/^\*..R/, total.receptions],
  [/^\*\d\dD.\+/, total.digs],
  [/^\*p/, countPointsWon(report.allRotations)],
  [/^\*\*\dset/, report.sets.length],
])('codes matching %s equal the box score', (pattern, expectedCount) => {
  expect(readCodes(report).filter(code => pattern.test(code))).toHaveLength(
    expectedCount,
  );
});

test('a scout line has 26 terminated fields', () => {
  expect(readSection(report, 'SCOUT')[0]).toHaveLength(27);
});

test.each([
  [['ace'], ['*05SH#', 'a$$RH=', '*p01:00']],
  [
    ['5 opp/1 9 15 block'],
    ['*05SH+', 'a$$RH-', 'a$$AO/~~~~~~~2', '*09BO+', '*15BO#', '*p01:00'],
  ],
  [
    ['serve-error', '3/3 5 12 kill', 'sub 12 8'],
    [
      '*05SH=',
      'a$$&H#',
      'ap00:01',
      'az6',
      'a02SH-',
      '*03RH#',
      '*05EO+',
      '*12AO#',
      'a$$&H=',
      '*p01:01',
      '*z6',
      '*c12:08',
    ],
  ],
])('the codes of %j', (events, expectedCodes) => {
  expect(readRallyCodes(playEvents(startTestMatch(), ...events))).toEqual(
    expectedCodes,
  );
});

test('in an away match our codes and score come second', () => {
  expect(
    readRallyCodes(playEvents(startTestMatch({match: {venue: 'away'}}), 'ace')),
  ).toEqual(['a05SH#', '*$$RH=', 'ap00:01']);
});

test('a serve to zone 1 has that zone and its coordinate', () => {
  const recorder = playEvents(startTestMatch(), 'ace');
  recorder.dispatch({type: 'markSpot', spot: {x: 0.82, y: 0.83}});
  const [code, , , , , , endCoordinate] = readSection(
    buildTestReport(recorder),
    'SCOUT',
  )[4];
  expect([code, endCoordinate]).toEqual(['*05SH#~~~~1', '8425']);
});

test('a separator in a name does not add a field', () => {
  expect(
    readSection(buildSpecialNamesReport(), 'TEAMS').map(([, name]) => name),
  ).toEqual(['Falcons', 'A&M 16 Black']);
});

test('names are split and folded to unaccented letters', () => {
  const line = readSection(buildSpecialNamesReport(), 'PLAYERS-H').find(
    ([, jersey]) => jersey === '5',
  );
  expect(line.slice(9, 11)).toEqual(["O'Neil", 'Zoe Jr.']);
});

test('the comments disclose the filler', () => {
  expect(readSection(report, 'COMMENTS')[0][0]).toContain('filler');
});
