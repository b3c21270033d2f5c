import {listLeaders} from 'stats/leaders';
import {buildSeasonReport} from 'stats/report';

import {TEST_ROSTER} from '../../support/matches';
import {
  analyzeFinalMatch,
  listAttackRallies,
} from '../../support/seasonMatches';

function findLeader(statisticId, ...ralliesByMatch) {
  const matches = ralliesByMatch.map(rallies => analyzeFinalMatch({rallies}));
  return listLeaders(buildSeasonReport(TEST_ROSTER, matches)).find(
    leader => leader.statisticId === statisticId,
  );
}

test('a count is led by the highest season total', () => {
  const leader = findLeader(
    'kills',
    [...listAttackRallies(9, 3, 3), ...listAttackRallies(12, 2, 2)],
    listAttackRallies(12, 2, 2),
  );
  expect(leader).toMatchObject({player: {number: 12}, measure: {count: 4}});
});

test('a ratio is not led by a player below the minimum', () => {
  const leader = findLeader(
    'efficiency',
    listAttackRallies(9, 9, 9),
    listAttackRallies(12, 3, 10),
  );
  expect(leader).toMatchObject({player: {number: 12}, minAttempts: 10});
});

test('the minimum grows to one attempt for each set of the season', () => {
  const oneSetMatches = Array(14).fill(listAttackRallies(12, 1, 2));
  expect(findLeader('efficiency', ...oneSetMatches).minAttempts).toBe(14);
});

test('a tie names the other players', () => {
  const leader = findLeader(
    'kills',
    listAttackRallies(9, 2, 2),
    listAttackRallies(12, 2, 2),
  );
  expect(leader).toMatchObject({
    player: {number: 9},
    tiedPlayers: [{number: 12}],
  });
});

test('a count that nobody has scored has no leader', () => {
  expect(findLeader('aces', listAttackRallies(12, 1, 1))).toBeUndefined();
});
