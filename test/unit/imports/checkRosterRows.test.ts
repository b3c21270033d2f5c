import {TEST_PLAYERS} from '../../support/matches';
import {previewRoster} from '../../support/rosterText';

const listStatuses = rows => rows.map(({status}) => status);

test.each([
  ['a blank number', '#,Name\n,Ana', /No jersey number/],
  [
    'a number above 99',
    '#,Name\n100,Ana',
    /“100” is not a number from 0 to 99/,
  ],
  ['a negative number', '#,Name\n-1,Ana', /“-1” is not a number/],
  ['a fractional number', '#,Name\n1.5,Ana', /“1.5” is not a number/],
  [
    'a name of 61 characters',
    `#,Name\n1,${'a'.repeat(61)}`,
    /up to 60 characters/,
  ],
  ['an unquoted comma', '#,Name\n1,Ortiz, Ana', /More cells than headings/],
  ['two unmarked numbers', '12 Ana Ortiz 11', /More than one number/],
])('a row with %s is flagged', (_description, text, expectedMessage) => {
  expect(previewRoster(text)).toMatchObject([
    {status: 'invalid', message: expect.stringMatching(expectedMessage)},
  ]);
});

test('row numbers count the title, the header and empty rows', () => {
  expect(previewRoster('Falcons\n#,Name\n\n12,Ana')[0].rowNumber).toBe(4);
});

test('the second row with a number is flagged', () => {
  expect(listStatuses(previewRoster('7 Tess\n07 Jo'))).toEqual([
    'included',
    'invalid',
  ]);
});

test('excluding a row frees its number', () => {
  expect(listStatuses(previewRoster('7 Tess\n07 Jo', [], [1]))).toEqual([
    'excluded',
    'included',
  ]);
});

test('a number on the roster is flagged with its owner', () => {
  expect(previewRoster('12 Kai Moana', TEST_PLAYERS)).toMatchObject([
    {status: 'invalid', message: 'Ana Ortiz already has number 12'},
  ]);
});

test('a player on the roster is not added again', () => {
  expect(listStatuses(previewRoster('12 ANA ORTIZ', TEST_PLAYERS))).toEqual([
    'existing',
  ]);
});

test('an unknown position is reported without losing the player', () => {
  expect(previewRoster('#,Name,Pos\n12,Ana,OH/Utility')).toMatchObject([
    {
      status: 'included',
      player: {positions: ['OH']},
      message: expect.stringContaining('“Utility”'),
    },
  ]);
});
