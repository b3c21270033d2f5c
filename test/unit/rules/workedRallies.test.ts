import {getPlayerId, getScore} from '../../support/matches';
import {
  formatCredits,
  formatKinds,
  playRally,
} from '../../support/rallyNotation';
import {WORKED_RALLIES} from './workedRallies';

const JERSEYS_BY_ROLE = {S: 5, OH: 12, MB: 9, RS: 15, OH2: 7, L: 3, Sf: 10};

const getRole = playerId =>
  Object.keys(JERSEYS_BY_ROLE).find(
    role => getPlayerId(JERSEYS_BY_ROLE[role]) === playerId,
  );

test.each(WORKED_RALLIES)('$name', ({serves, taps, kinds, credits, point}) => {
  const lineup = [5, 12, 9, taps.includes('Sf') ? 10 : 15, 7, 21].map(
    getPlayerId,
  );
  const jerseyTaps = taps.replace(/[A-Z]\w*/g, role => JERSEYS_BY_ROLE[role]);

  const recorder = playRally(serves, jerseyTaps, {setup: {lineup}});

  expect(formatKinds(recorder)).toBe(kinds);
  expect(formatCredits(recorder, getRole)).toBe(credits);
  expect(getScore(recorder)).toEqual(point === 'us' ? [1, 0] : [0, 1]);
});
