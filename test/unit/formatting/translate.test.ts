import {translate} from 'i18n';

test('each call inserts its own values', () => {
  expect(
    [1, 2].map(number => translate('volleyball.setNumber', {number})),
  ).toEqual(['Set 1', 'Set 2']);
});

test('each call selects its own plural form', () => {
  expect([1, 2].map(count => translate('live.setsWon', {count}))).toEqual([
    '1 set',
    '2 sets',
  ]);
});

test('a value that looks like a placeholder stays text', () => {
  expect(translate('volleyball.setNumber', {number: '%{number} $&'})).toBe(
    'Set %{number} $&',
  );
});
