import {formatMeasure, formatMeasureCounts} from 'formatting/measures';
import {measureRatio} from 'stats/measures';

describe('formatMeasure', () => {
  test.each([
    [5, 2, 10, '.300'],
    [1, 2, 8, '-.125'],
    [2, 2, 9, '.000'],
    [3, 0, 3, '1.000'],
    [0, 3, 3, '-1.000'],
    [23, 0, 80, '.288'],
    [0, 23, 80, '-.288'],
    [0, 1, 2500, '.000'],
    [0, 0, 0, '—'],
  ])(
    'formats the efficiency of %i-%i-%i as %s',
    (kills, errors, attempts, expected) => {
      expect(
        formatMeasure({kind: 'efficiency', attack: {kills, errors, attempts}}),
      ).toBe(expected);
    },
  );

  test.each([
    ['percentage', 1, 8, '13%'],
    ['percentage', 29, 200, '15%'],
    ['percentage', 0, 0, '—'],
    ['perSet', 201, 200, '1.01'],
    ['perSet', 2.5, 4, '0.63'],
    ['perSet', 1, 0, '—'],
  ])('formats the %s %d/%d as %s', (kind, numerator, denominator, expected) => {
    expect(formatMeasure(measureRatio(kind, numerator, denominator))).toBe(
      expected,
    );
  });

  test.each([
    [5, 2, '+3'],
    [2, 5, '-3'],
    [4, 4, '0'],
  ])('formats the difference of %i and %i as %s', (won, lost, expected) => {
    expect(formatMeasure({kind: 'difference', won, lost})).toBe(expected);
  });
});

describe('formatMeasureCounts', () => {
  test('gives kills, errors and attempts for an efficiency', () => {
    const attack = {kills: 5, errors: 2, attempts: 10};
    expect(formatMeasureCounts({kind: 'efficiency', attack})).toBe('5–2–10');
  });

  test('returns null for a zero denominator', () => {
    expect(formatMeasureCounts(measureRatio('percentage', 0, 0))).toBeNull();
  });
});
