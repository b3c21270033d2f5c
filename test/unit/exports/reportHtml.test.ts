import {DOMParser} from '@xmldom/xmldom';

import {getReportHeading, writeReportHtml} from 'exports';
import {buildSeasonReport} from 'stats/report';

import {
  buildSimulatedReport,
  buildSpecialNamesReport,
  listElements,
  SPECIAL_NAMES,
} from '../../support/exports';
import {
  buildTestReport,
  startTestMatch,
  TEST_ROSTER,
} from '../../support/matches';
import {analyzeFinalMatch, playFinalMatch} from '../../support/seasonMatches';

const report = buildSimulatedReport();
const parseHtml = source =>
  new DOMParser().parseFromString(writeReportHtml(source), 'text/html');
const listTexts = (parent, tagName) =>
  listElements(parent, tagName).map(element => element.textContent);

test("the box score's Total row equals the report", () => {
  const rows = listElements(listElements(parseHtml(report), 'table')[0], 'tr');
  const [, ...abbreviations] = listTexts(rows[0], 'th');
  const values = listTexts(rows.at(-1), 'td').map(Number);
  const {attack, digs} = report.boxScore.total;
  expect(
    Object.fromEntries(
      abbreviations.map((abbreviation, index) => [abbreviation, values[index]]),
    ),
  ).toMatchObject({
    K: attack.kills,
    E: attack.errors,
    TA: attack.attempts,
    D: digs,
  });
});

test.each([
  ['a match', report],
  ['a match with no rallies', buildTestReport(startTestMatch())],
  ['a season', buildSeasonReport(TEST_ROSTER, report.matches)],
])('%s has every section', (_name, source) => {
  expect(listTexts(parseHtml(source), 'h2')).toEqual([
    'Rotations',
    'Ratings',
    'Court charts',
    'Opponent tendencies',
  ]);
});

test.each(SPECIAL_NAMES)('the name %s stays text', name => {
  expect(listTexts(parseHtml(buildSpecialNamesReport()), 'th')).toContainEqual(
    expect.stringContaining(name),
  );
});

test('a set with a winner and no score is not written as 0–0', () => {
  const recorder = playFinalMatch({setWinners: ['us', 'them', 'us']});
  expect(getReportHeading(buildTestReport(recorder)).result).toBe(
    'Won 2–1 · 1–0, Lost, Won',
  );
});

test.each([
  [
    [{opponent: 'Eastside'}, {opponent: 'eastside'}],
    'Falcons · Fall · Eastside',
  ],
  [
    [{tournament: 'Bell Cup'}, {tournament: 'Bell Cup', opponent: 'Riverton'}],
    'Falcons · Fall · Bell Cup',
  ],
  [[{tournament: 'Bell Cup'}, {opponent: 'Riverton'}], 'Falcons · Fall'],
])('a season report on %j is titled "%s"', (matchOptions, expectedTitle) => {
  const seasonReport = buildSeasonReport(
    TEST_ROSTER,
    matchOptions.map(analyzeFinalMatch),
  );
  expect(getReportHeading(seasonReport).title).toBe(expectedTitle);
});

test("the first page has both teams' attack attempts", () => {
  const row = listElements(parseHtml(report), 'tr').find(({textContent}) =>
    textContent.startsWith('Attack attempts'),
  );
  const {total, opponent} = report.boxScore;
  expect(listTexts(row, 'td').map(Number)).toEqual([
    total.attack.attempts,
    opponent.attack.attempts,
  ]);
});
