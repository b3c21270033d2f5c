import {writeVbgame} from 'exports/vbgame';

import {
  buildSimulatedReport,
  buildSpecialNamesReport,
  listElements,
  parseXml,
  SPECIAL_NAMES,
  sumValues,
} from '../../support/exports';
import {
  buildTestReport,
  playEvents,
  startTestMatch,
} from '../../support/matches';

const report = buildSimulatedReport();
const document = parseXml(writeVbgame(report));
const listAttributes = (parent, tagName, attributeName) =>
  listElements(parent, tagName).map(element =>
    element.getAttribute(attributeName),
  );

describe.each([
  ['the opponent', 0, report.boxScore.opponent],
  ['our team', 1, report.boxScore.total],
])('%s', (_name, teamIndex, counts) => {
  test.each([
    ['attack', 'k', counts.attack.kills],
    ['attack', 'ta', counts.attack.attempts],
    ['serve', 'sa', counts.aces],
    ['defense', 're', counts.receptionErrors],
    ['block', 'bs', counts.soloBlocks],
  ])(
    'has %s@%s equal to the box score, in its totals and over its players',
    (tagName, attributeName, expectedCount) => {
      const [total, ...playerValues] = listAttributes(
        listElements(document, 'team')[teamIndex],
        tagName,
        attributeName,
      );
      expect([Number(total), sumValues(playerValues)]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    },
  );
});

test("each set's last play has the set's score", () => {
  const lastPlays = listElements(document, 'game').map(game =>
    listElements(game, 'play').at(-1),
  );
  expect(
    lastPlays.map(play => [
      Number(play.getAttribute('hscore')),
      Number(play.getAttribute('vscore')),
    ]),
  ).toEqual(
    report.sets.map(({state}) => [
      state.current.usScore,
      state.current.themScore,
    ]),
  );
});

test('in an away match we are the visitor', () => {
  const awayDocument = parseXml(
    writeVbgame(buildTestReport(startTestMatch({match: {venue: 'away'}}))),
  );
  expect(listAttributes(awayDocument, 'venue', 'visname')).toEqual(['Falcons']);
});

test.each([
  ['ace', '[Ines Lund] Service ace (Team).'],
  ['serve-error', '[Ines Lund] Service error.'],
  ['5 opp 3 5 12 kill', '[Ines Lund] Kill by Ana Ortiz (from Ines Lund).'],
  [
    '5 opp 9 15 block',
    '[Ines Lund] Attack error by Team (block by Jo Kim; Bisi Adeyemi).',
  ],
  ['5 opp 3 5 error', '[Ines Lund] Bad set by Ines Lund.'],
  ['timeout them', 'Timeout Eastside.'],
])('the play text of "%s"', (event, expectedText) => {
  const playDocument = parseXml(
    writeVbgame(buildTestReport(playEvents(startTestMatch(), event))),
  );
  expect(listAttributes(playDocument, 'play', 'text').at(-1)).toBe(
    expectedText,
  );
});

test('pct follows from k, e and ta in an endings-only match', () => {
  const recorder = playEvents(
    startTestMatch({match: {endingsOnly: true}}),
    '12 kill',
    '12 kill',
    '12 blocked',
  );
  const ourTeam = listElements(
    parseXml(writeVbgame(buildTestReport(recorder))),
    'team',
  )[1];
  expect(listAttributes(ourTeam, 'attack', 'pct')[0]).toBe('.333');
});

test('names stay text', () => {
  expect(
    listAttributes(
      parseXml(writeVbgame(buildSpecialNamesReport())),
      'player',
      'name',
    ),
  ).toEqual(expect.arrayContaining([...SPECIAL_NAMES, '#21']));
});

test('a control character becomes a space', () => {
  expect(
    listAttributes(
      parseXml(writeVbgame(buildSpecialNamesReport())),
      'venue',
      'schednote',
    ),
  ).toEqual(['Bell  Cup']);
});
