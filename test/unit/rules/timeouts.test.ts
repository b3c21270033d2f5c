import {TEAMS} from 'types/rally';
import {RULE_PRESETS} from 'rules/presets';
import {countTimeoutsLeft} from 'rules/timeouts';

import {
  getLastSet,
  playEvents,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';

const getTimeoutsLeft = recorder =>
  TEAMS.map(team =>
    countTimeoutsLeft(
      getLastSet(recorder).current,
      RULE_PRESETS.standard,
      team,
    ),
  );

test('a timeout counts against its own team', () => {
  expect(getTimeoutsLeft(playEvents(startTestMatch(), 'timeout them'))).toEqual(
    [2, 1],
  );
});

test('a timeout past the limit is recorded and leaves none', () => {
  const recorder = playEvents(startTestMatch(), ...Array(3).fill('timeout us'));

  expect(getLastSet(recorder).current.timeoutCounts.us).toBe(3);
  expect(getTimeoutsLeft(recorder)).toEqual([0, 2]);
});

test('each set has its own timeouts', () => {
  const recorder = playSets(playEvents(startTestMatch(), 'timeout us'), 'us');

  expect(getTimeoutsLeft(startNextSet(recorder))).toEqual([2, 2]);
});
