import {buildTrend, listAppearances} from 'stats/playerSeason';

import {getPlayerId} from '../../support/matches';
import {
  analyzeFinalMatch,
  listAttackRallies,
} from '../../support/seasonMatches';

const MATCHES = [
  listAttackRallies(12, 3, 10),
  listAttackRallies(12, 14, 20),
].map(rallies => analyzeFinalMatch({rallies}));

const listCumulativeValues = statisticId =>
  buildTrend(listAppearances(MATCHES, getPlayerId(12)), statisticId).map(
    ({cumulativeValue}) => cumulativeValue,
  );

test('a match on the bench is not an appearance', () => {
  expect(listAppearances(MATCHES, getPlayerId(14))).toEqual([]);
});

test('the cumulative value of a count is its mean per match', () => {
  expect(listCumulativeValues('kills')).toEqual([3, 8.5]);
});

test('the cumulative value of a ratio divides the summed counts', () => {
  expect(listCumulativeValues('efficiency')).toEqual([3 / 10, 17 / 30]);
});

test('a ratio without attempts has no value', () => {
  expect(listCumulativeValues('passAverage')).toEqual([null, null]);
});
