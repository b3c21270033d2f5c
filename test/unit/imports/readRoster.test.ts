import {parsePositions} from 'imports/roster/positions';
import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_LINE_COUNT,
  readRosterText,
  readSeasonPlayers,
} from 'imports/roster/readRoster';
import {readRosterFile} from 'operations/rosterImport';

import {previewRoster, readPlayers} from '../../support/rosterText';

const ANA = {jersey: '12', name: 'Ana Ortiz', positions: ['OH']};

describe('text with a header', () => {
  test.each([
    ['commas', 'Number,Name,Position\n12,Ana Ortiz,OH'],
    ['semicolons', 'No.;Player;Pos\n12;Ana Ortiz;OH'],
    ['tabs', '#\tAthlete\tPos.\n12\tAna Ortiz\tOH'],
    ['vertical bars', 'Jersey #|Full name|Positions\n12|Ana Ortiz|OH'],
    ['a byte-order mark and CRLF', '\uFEFF"#",Name,Pos\r\n12,Ana Ortiz,OH\r\n'],
    ['CR line endings', '#,Name,Pos\r12,Ana Ortiz,OH'],
    [
      'a title and empty rows',
      'Falcons, varsity\n\n#;NAME;POS\n;;\n12;Ana Ortiz;oh',
    ],
    [
      'padded cells',
      ' # , Name , Pos \n #12 , Ana\u00A0 Ortiz , Outside Hitter ',
    ],
    ['another column order', 'Last,First,Pos,Uniform\nOrtiz,Ana,OH,12'],
    ['a name and a surname', '#,Name,Surname,Pos\n12,Ana,Ortiz,OH'],
    [
      'a full name and a last name',
      '#,Name,Last name,Pos\n12,Ana Ortiz,Ortiz,OH',
    ],
    ['a row counter', 'No.,Jersey,Name,Pos\n1,12,Ana Ortiz,OH'],
    ['a decimal jersey', '#,Name,Pos\n12.0,Ana Ortiz,OH'],
    ['a repeated header', '#,Name,Pos\n12,Ana Ortiz,OH\n#,Name,Pos'],
    [
      'summary rows',
      '#,Name,Pos\n12,Ana Ortiz,OH\n-,Unknown Athlete,\nTotals,,',
    ],
    ['a coach', '#,Name,Pos\n,Sam Reed,Head Coach\n12,Ana Ortiz,OH'],
    ['a non-player', '#,Name,Pos,Non-Player\n1,Sam Reed,,Y\n12,Ana Ortiz,OH,N'],
    ['a playing manager', '#,Name,Pos,Role\n12,Ana Ortiz,OH,Player/Manager'],
  ])('is read with %s', (_description, text) => {
    expect(previewRoster(text)).toMatchObject([
      {player: ANA, status: 'included', message: null},
    ]);
  });

  test('keeps no other column', () => {
    const result = readRosterText(
      'Number,Name,Birth date,Parent name,Email\n12,Ana Ortiz,2010-04-02,Rosa,rosa@example.com',
    );
    expect(result.rows).toEqual([
      {
        rowNumber: 2,
        jersey: '12',
        name: 'Ana Ortiz',
        positions: [],
        unknownPositions: [],
        ambiguity: null,
      },
    ]);
  });

  test.each(['07', "'07", '"=""07"""'])(
    'keeps the leading zero of %s',
    cell => {
      expect(readPlayers(`#,Name\n${cell},Tess`)[0].jersey).toBe('07');
    },
  );
});

describe('text without a header', () => {
  test.each([
    '12 Ana Ortiz OH',
    '#12 Ana Ortiz - Outside Hitter',
    '# 12 Ana Ortiz OH',
    'No. 12 Ana Ortiz OH',
    '12. Ana Ortiz (OH)',
    '12-Ana Ortiz OH',
    '• 12 – Ana Ortiz, outside',
    'Ana Ortiz #12 OH',
    'Ana Ortiz, 12, OH',
    'OH 12 Ana Ortiz',
    '1. #12 Ana Ortiz OH',
    '12,Ana,Ortiz,OH',
    ',,\n12,Ana Ortiz,OH\n,,',
    '"12";"Ana Ortiz";"OH"',
    '12\tOutside Hitter\tAna Ortiz',
    '12\tAna Ortiz\tRosa Ortiz\trosa@example.com\t2010-04-02\tOH',
    '12 Ana Ortiz 5\'10" OH Springfield',
    'Number Name Position\n12 Ana Ortiz OH',
  ])('is read from %j', text => {
    expect(previewRoster(text)).toMatchObject([
      {player: ANA, status: 'included', message: null},
    ]);
  });

  test.each([
    'Ortiz, Ana',
    'Ana S.',
    'Ana S Ortiz',
    'Ana M',
    'Mina Oh',
    "Zoë O'Neil, Jr.",
    '田中',
  ])('keeps the name %s whole', name => {
    expect(readPlayers(`12 ${name}`)).toEqual([
      {jersey: '12', name, positions: []},
    ]);
  });

  test('reads a number alone as a player without a name', () => {
    expect(readPlayers('21')).toEqual([
      {jersey: '21', name: '', positions: []},
    ]);
  });
});

test.each([
  ['setter / RS', ['S', 'OPP']],
  ['L-DS', ['L', 'DS']],
  ['Middle Blocker, MH', ['MB']],
  ['Right Side Hitter', ['OPP']],
  ['Defensive Specialist and Libero', ['DS', 'L']],
  ['ＯＨ', ['OH']],
  ['-', []],
])('the position text %j gives %j', (text, positions) => {
  expect(parsePositions(text)).toEqual({positions, unknownPositions: []});
});

test.each([
  ['is empty', ' \n', /No players were found/],
  ['has only a header', 'Number,Name\n', /No players were found/],
  ['has no number column', 'Name,Grade\nAna Ortiz,11', /heading “Number”/],
  ['has no name column', 'Number,Nombre\n12,Ana Ortiz', /heading “Name”/],
  [
    'has an unmatched quote',
    '#,Name\n3,Maya\n12,"Ana\n9,Jo',
    /Row 3 .* quotation mark/,
  ],
  [
    'was saved as Windows-1252',
    Buffer.from('12,Zoë', 'latin1').toString(),
    /not UTF-8/,
  ],
  [
    'was saved as UTF-16',
    Buffer.from('12,Ana', 'utf16le').toString(),
    /not UTF-8/,
  ],
  ['is a renamed workbook', 'PK\u0003\u0004\0\0', /Excel/],
  [
    'has too many rows',
    '12 Ana\n'.repeat(MAX_ROSTER_LINE_COUNT + 1),
    /more than 1000 rows/,
  ],
  ['is too long', 'a'.repeat(MAX_ROSTER_BYTES + 1), /1 MB limit/],
])(
  'text that %s is refused with its cause',
  (_description, text, expectedMessage) => {
    expect(readRosterText(text).refusal).toMatch(expectedMessage);
  },
);

test.each([
  ['roster.csv', MAX_ROSTER_BYTES + 1, /1 MB limit/],
  ['Roster.XLSX', 100, /Excel/],
  ['roster.xls', 100, /Excel/],
  ['roster.pdf', 100, /roster.pdf is not a CSV file/],
])(
  '%s of %i bytes is refused unread',
  async (fileName, byteCount, expectedMessage) => {
    const readText = jest.fn();
    const {refusal} = await readRosterFile({fileName, byteCount, readText});
    expect(refusal).toMatch(expectedMessage);
    expect(readText).not.toHaveBeenCalled();
  },
);

test('only the active players of another season are read', () => {
  const {rows} = readSeasonPlayers([
    {jersey: '3', name: 'Maya Brandt', positions: [], active: false},
    {...ANA, active: true},
  ]);
  expect(rows).toMatchObject([ANA]);
});
