import {getServerId} from 'rules/libero';
import {findSetterZone, getPlayerInZone} from 'rules/rotation';
import {getFirstServingSlot} from 'rules/setSetup';

import {
  getLastSet,
  getPlayerId,
  playEvents,
  startTestMatch,
  TEST_SETUP,
} from '../../support/matches';
import {getJerseyNumber, playRally} from '../../support/rallyNotation';

test.each([
  [1, [5, 12, 9, 15, 7, 21]],
  [2, [12, 9, 15, 7, 21, 5]],
  [6, [21, 5, 12, 9, 15, 7]],
])('in rotation %i, zones 1 to 6 hold %j', (rotation, expected) => {
  const playerIds = [1, 2, 3, 4, 5, 6].map(zone =>
    getPlayerInZone(TEST_SETUP.lineup, rotation, zone),
  );

  expect(playerIds.map(getJerseyNumber)).toEqual(expected);
});

test.each([
  ['us', 'ace', {servingTeam: 'us', rotation: 1}],
  ['us', 'serve-error', {servingTeam: 'them', rotation: 1}],
  ['them', 'ace', {servingTeam: 'them', rotation: 1}],
  ['them', 'serve-error', {servingTeam: 'us', rotation: 2}],
])('served by %s, %s leads to %j', (serves, taps, expected) => {
  expect(getLastSet(playRally(serves, taps)).current).toMatchObject(expected);
});

test('six side-outs go through the serve order and back to the first server', () => {
  const recorder = startTestMatch();

  const servers = Array.from({length: 6}, () => {
    playEvents(recorder, 'serve-error', 'kill');
    return getJerseyNumber(getServerId(getLastSet(recorder).current));
  });

  expect(servers).toEqual([12, 9, 15, 7, 21, 5]);
});

test.each([
  ['us', 1, 0],
  ['them', 1, 1],
  ['us', 3, 2],
  ['them', 6, 0],
])(
  'with firstServer %s and startRotation %i, slot %i serves first',
  (firstServer, startRotation, expected) => {
    expect(getFirstServingSlot({firstServer, startRotation})).toBe(expected);
  },
);

test.each([
  [[5], 4],
  [[5, 15], 1],
  [[10], null],
])(
  'in rotation 4 with the setters %j, the setter zone is %s',
  (setters, expected) => {
    expect(findSetterZone(TEST_SETUP.lineup, 4, setters.map(getPlayerId))).toBe(
      expected,
    );
  },
);
