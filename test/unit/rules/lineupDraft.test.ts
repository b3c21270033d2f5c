import fc from 'fast-check';

import {
  benchPlayer,
  carryOverLineup,
  clearLineup,
  completeLineup,
  createLineupDraft,
  findEmptySlot,
  listPlacedIds,
  placePlayer,
  proposeSetDraft,
  toggleLibero,
} from 'rules/lineupDraft';

import {
  getPlayerId,
  playToScore,
  startNextSet,
  startTestMatch,
  TEST_PLAYERS,
  TEST_SETUP,
} from '../../support/matches';

const getPlayerIds = (...jerseyNumbers) => jerseyNumbers.map(getPlayerId);
const EMPTY_DRAFT = createLineupDraft(TEST_PLAYERS);
const FULL_DRAFT = {...EMPTY_DRAFT, lineup: TEST_SETUP.lineup};

describe('a new line-up', () => {
  test('proposes the player whose only position is libero', () => {
    expect(createLineupDraft([...TEST_PLAYERS].reverse()).liberoIds).toEqual(
      getPlayerIds(3),
    );
  });

  test('has the libero play for the starting middles', () => {
    expect(completeLineup(FULL_DRAFT).liberoForIds).toEqual(
      getPlayerIds(9, 21),
    );
  });

  test('marks every setter of the roster', () => {
    expect(completeLineup(FULL_DRAFT).setterIds).toEqual(getPlayerIds(5, 10));
  });
});

describe('placing players', () => {
  test('a turned line-up fills from zone 1', () => {
    expect(findEmptySlot({...EMPTY_DRAFT, startRotation: 3})).toBe(2);
  });

  test('a player who is on court trades slots', () => {
    expect(placePlayer(FULL_DRAFT, 0, getPlayerId(9)).lineup).toEqual(
      getPlayerIds(9, 12, 5, 15, 7, 21),
    );
  });

  test('a placed libero stops being the libero', () => {
    expect(placePlayer(FULL_DRAFT, 0, getPlayerId(3)).liberoIds).toEqual([]);
  });

  test('the libero plays for whoever replaces a middle', () => {
    const draft = placePlayer(FULL_DRAFT, 2, getPlayerId(8));
    expect(completeLineup(draft).liberoForIds).toEqual(getPlayerIds(21, 8));
  });

  test('the libero does not play for a middle who replaces an outside', () => {
    const draft = placePlayer(FULL_DRAFT, 1, getPlayerId(14));
    expect(completeLineup(draft).liberoForIds).toEqual(getPlayerIds(9, 21));
  });

  test('clearing the court resets the rotation', () => {
    expect(clearLineup({...FULL_DRAFT, startRotation: 4})).toEqual(EMPTY_DRAFT);
  });

  test('no sequence of placements gives a player two places', () => {
    const placement = fc.tuple(
      fc.nat(5),
      fc.constantFrom(...TEST_PLAYERS.map(({id}) => id)),
    );
    fc.assert(
      fc.property(fc.array(placement, {maxLength: 40}), placements => {
        const draft = placements.reduce(
          (current, [slot, playerId]) => placePlayer(current, slot, playerId),
          EMPTY_DRAFT,
        );
        const playerIds = [...listPlacedIds(draft), ...draft.liberoIds];
        expect(new Set(playerIds).size).toBe(playerIds.length);
      }),
      {seed: 1},
    );
  });
});

test.each([
  {jerseyNumber: 18, liberoLimit: 1, expected: [18]},
  {jerseyNumber: 18, liberoLimit: 2, expected: [3, 18]},
  {jerseyNumber: 3, liberoLimit: 2, expected: []},
])(
  'toggling libero $jerseyNumber with a limit of $liberoLimit gives $expected',
  ({jerseyNumber, liberoLimit, expected}) => {
    const draft = toggleLibero(
      FULL_DRAFT,
      getPlayerId(jerseyNumber),
      liberoLimit,
    );
    expect(draft.liberoIds).toEqual(getPlayerIds(...expected));
  },
);

test('five players are not a complete line-up', () => {
  expect(completeLineup(benchPlayer(FULL_DRAFT, getPlayerId(7)))).toBeNull();
});

test('a line-up is not complete before the toss', () => {
  expect(completeLineup({...FULL_DRAFT, firstServer: null})).toBeNull();
});

describe('a carried line-up', () => {
  test('drops players who are no longer available', () => {
    const players = TEST_PLAYERS.filter(({number}) => ![3, 5].includes(number));
    expect(carryOverLineup(TEST_SETUP, players)).toMatchObject({
      lineup: [null, ...getPlayerIds(12, 9, 15, 7, 21)],
      liberoIds: [],
      setterIds: getPlayerIds(10),
    });
  });

  test('keeps a setter who was chosen against the roster', () => {
    const setup = {...TEST_SETUP, setterIds: getPlayerIds(15)};
    expect(carryOverLineup(setup, TEST_PLAYERS).setterIds).toEqual(
      getPlayerIds(15, 10),
    );
  });
});

describe('the next set', () => {
  test('alternates serve and side', () => {
    const state = playToScore(startTestMatch(), 25, 0).getState();
    expect(proposeSetDraft(state, 1, TEST_PLAYERS)).toMatchObject({
      firstServer: 'them',
      ourSide: 'right',
    });
  });

  test('has no first server when it decides the match', () => {
    const recorder = startNextSet(playToScore(startTestMatch(), 25, 0));
    const state = playToScore(recorder, 0, 25).getState();
    expect(proposeSetDraft(state, 2, TEST_PLAYERS).firstServer).toBeNull();
  });
});
