import {seasonFormSchema} from 'validation/season';

const parseSeason = values =>
  seasonFormSchema.safeParse({
    name: 'Fall',
    teamName: '',
    year: '2026',
    rulePresetId: 'standard',
    ...values,
  });

test('a blank name is refused', () => {
  expect(parseSeason({name: '  '}).success).toBe(false);
});

test.each([
  [60, true],
  [61, false],
])('a name of %i characters has validity %s', (characterCount, isValid) => {
  expect(parseSeason({name: 'a'.repeat(characterCount)}).success).toBe(isValid);
});

test('the year becomes a number', () => {
  expect(parseSeason({year: ' 2027 '}).data.year).toBe(2027);
});

test.each(['', '26', '2026-27', '0000'])('year %j is refused', year => {
  expect(parseSeason({year}).success).toBe(false);
});
