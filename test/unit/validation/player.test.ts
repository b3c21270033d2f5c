import {createPlayerSchema} from 'validation/player';

const TESS = {number: 7, name: 'Tess Novak', active: true};

const parsePlayer = (values, otherPlayers = []) =>
  createPlayerSchema(otherPlayers).safeParse({
    jersey: '1',
    name: 'Ana',
    positions: [],
    ...values,
  });
const listMessages = result => result.error.issues.map(({message}) => message);

test.each(['0', '00', '07', '99'])('jersey %s is kept as typed', jersey => {
  expect(parsePlayer({jersey}).data.jersey).toBe(jersey);
});

test.each(['', '100', '-1', '1.5', '1e1', 'A'])(
  'jersey %j is refused',
  jersey => {
    expect(listMessages(parsePlayer({jersey}))).toEqual([
      'Enter a number from 0 to 99',
    ]);
  },
);

test('jersey 07 conflicts with number 7', () => {
  expect(listMessages(parsePlayer({jersey: '07'}, [TESS]))).toEqual([
    'Tess Novak already has number 7',
  ]);
});

test('an inactive player keeps their number', () => {
  expect(
    listMessages(parsePlayer({jersey: '7'}, [{...TESS, active: false}])),
  ).toEqual(['Tess Novak (inactive) already has number 7']);
});

test.each([
  [0, true],
  [60, true],
  [61, false],
])('a name of %i characters has validity %s', (characterCount, isValid) => {
  expect(parsePlayer({name: 'a'.repeat(characterCount)}).success).toBe(isValid);
});
