import fc from 'fast-check';

import {POSITIONS} from 'types/player';
import {checkRows, listIncludedPlayers} from 'imports/roster/checkRows';
import {readRosterText} from 'imports/roster/readRoster';

import {readPlayers} from '../../support/rosterText';

const RUN_OPTIONS = {seed: 20260901, numRuns: 300};
// Each has several words, because a letter typed after a one-word name is read as an initial.
const TYPED_NAMES = [
  'Ana Ortiz',
  "Zoë O'Neil, Jr.",
  '田中 美咲',
  'Mary Jo van der Berg',
  'Lund, Ines',
];
const SPECIAL_NAMES = [
  'A&M; 16 "Black"',
  '=1+1',
  '</script>',
  '%{name}',
  'a|b',
  '',
];
const TEXT_FRAGMENTS = [
  '#',
  'Name',
  'Number',
  'Pos',
  '7',
  '07',
  '12',
  '100',
  'Ana',
  'OH',
  ',',
  ';',
  '\t',
  '"',
  ' ',
  '\n',
  '\r\n',
  '#,Name\n',
];

const generateRoster = names =>
  fc.uniqueArray(
    fc.record({
      jersey: fc.stringMatching(/^[0-9]{1,2}$/),
      name: fc.constantFrom(...names),
      positions: fc.shuffledSubarray([...POSITIONS]),
    }),
    {minLength: 1, selector: ({jersey}) => Number(jersey)},
  );

const quoteCell = cell => `"${cell.replaceAll('"', '""')}"`;

test('a roster is read back from any table layout', () => {
  const layouts = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    titleLines: fc.subarray(['Falcons, 2026; varsity', '', 'Roster']),
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
  });
  fc.assert(
    fc.property(
      generateRoster([...TYPED_NAMES, ...SPECIAL_NAMES]),
      layouts,
      (players, {delimiter, lineEnding, titleLines, columnOrder}) => {
        const table = [
          ['Jersey', 'Name', 'Position', 'Birth date'],
          ...players.map(({jersey, name, positions}) => [
            jersey,
            name,
            positions.join(', '),
            '2010-04-02',
          ]),
        ];
        const lines = table.map(cells =>
          columnOrder.map(index => quoteCell(cells[index])).join(delimiter),
        );
        expect(readPlayers([...titleLines, ...lines].join(lineEnding))).toEqual(
          players,
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('a roster is read back from a typed list', () => {
  fc.assert(
    fc.property(
      generateRoster(TYPED_NAMES),
      fc.constantFrom(' ', '   ', '\t', ' - ', '; '),
      (players, separator) => {
        const lines = players.map(({jersey, name, positions}) =>
          [jersey, name, positions.join('/')].join(separator),
        );
        expect(readPlayers(lines.join('\n'))).toEqual(players);
      },
    ),
    RUN_OPTIONS,
  );
});

test('arbitrary text never yields a repeated or out-of-range number', () => {
  const texts = fc.string({
    unit: fc.oneof(
      {weight: 9, arbitrary: fc.constantFrom(...TEXT_FRAGMENTS)},
      {
        weight: 1,
        arbitrary: fc.string({unit: 'binary', minLength: 1, maxLength: 2}),
      },
    ),
    size: 'medium',
  });
  fc.assert(
    fc.property(texts, text => {
      const {rows = []} = readRosterText(text);
      const jerseys = listIncludedPlayers(checkRows(rows, [])).map(
        ({jersey}) => jersey,
      );
      expect(jerseys.filter(jersey => !/^[0-9]{1,2}$/.test(jersey))).toEqual(
        [],
      );
      expect(new Set(jerseys.map(Number)).size).toBe(jerseys.length);
    }),
    RUN_OPTIONS,
  );
});
