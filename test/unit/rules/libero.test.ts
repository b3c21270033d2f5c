import {findReplacedPlayerId, getServerId} from 'rules/libero';
import {RULE_PRESETS} from 'rules/presets';

import {
  getLastSet,
  getPlayerCounts,
  getPlayerId,
  playEvents,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';
import {
  formatCredits,
  formatKinds,
  getJerseyNumber,
} from '../../support/rallyNotation';

const FOR_MIDDLES = {liberoForIds: [9, 21].map(getPlayerId)};
const TWO_LIBEROS = {...FOR_MIDDLES, liberoIds: [3, 18].map(getPlayerId)};

const getReplacedJersey = recorder =>
  getJerseyNumber(findReplacedPlayerId(getLastSet(recorder).current));

const getServerJersey = recorder =>
  getJerseyNumber(getServerId(getLastSet(recorder).current));

const changeLibero = (recorder, replacedJersey, fields = {}) =>
  recorder.dispatch({
    type: 'changeLibero',
    liberoId: getPlayerId(3),
    replacedId: replacedJersey === null ? null : getPlayerId(replacedJersey),
    ...fields,
  });

/** Both teams miss their serves until `servingTeam` serves in `rotation`. */
function playToRotation(recorder, rotation, servingTeam = 'us') {
  const hasArrived = ({current}) =>
    current.rotation === rotation && current.servingTeam === servingTeam;
  while (!hasArrived(getLastSet(recorder))) {
    playEvents(recorder, 'serve-error');
  }
  return recorder;
}

describe('a libero who plays for both middles', () => {
  test.each([
    [1, 'us', 21],
    [2, 'them', 21],
    [3, 'us', null],
    [3, 'them', 9],
    [5, 'them', 9],
    [6, 'us', null],
    [6, 'them', 21],
  ])(
    'in rotation %i, served by %s, replaces %s',
    (rotation, servingTeam, expected) => {
      const recorder = playToRotation(
        startTestMatch({setup: FOR_MIDDLES}),
        rotation,
        servingTeam,
      );

      expect(getReplacedJersey(recorder)).toBe(expected);
    },
  );

  test("also replaces a middle's front-row substitute", () => {
    const recorder = playEvents(
      startTestMatch({setup: FOR_MIDDLES}),
      'sub 9 14',
    );

    expect(getReplacedJersey(playToRotation(recorder, 4))).toBe(14);
  });

  test('leaves a back-row substitute on court', () => {
    const recorder = playEvents(
      startTestMatch({setup: FOR_MIDDLES}),
      'sub 21 2',
    );

    expect(getReplacedJersey(recorder)).toBeNull();
  });
});

describe('a libero change', () => {
  test.each([
    [21, null],
    [9, 'liberoBackRowOnly'],
    [5, 'liberoCannotServe'],
  ])('for player %i has the refusal %s', (jersey, expected) => {
    expect(changeLibero(startTestMatch(), jersey)).toBe(expected);
  });

  test('is refused for a player who is no libero', () => {
    expect(changeLibero(startTestMatch(), 21, {liberoId: getPlayerId(2)})).toBe(
      'notLibero',
    );
  });

  test('is no substitution', () => {
    const recorder = startTestMatch();

    changeLibero(recorder, 21);

    expect(getLastSet(recorder).current.substitutions).toEqual([]);
  });

  test("is repeated on that player's next turn in the back row", () => {
    const recorder = startTestMatch();

    changeLibero(recorder, 21);

    expect(getReplacedJersey(playToRotation(recorder, 4))).toBeNull();
    expect(getReplacedJersey(playToRotation(recorder, 1))).toBe(21);
  });

  test('for a second player keeps the first', () => {
    const recorder = startTestMatch();
    changeLibero(recorder, 21);

    changeLibero(playToRotation(recorder, 4), 9);

    expect(getReplacedJersey(playToRotation(recorder, 1))).toBe(21);
  });

  test('can name a front-row alternate', () => {
    const recorder = startTestMatch();

    changeLibero(recorder, 21, {alternateId: getPlayerId(9)});

    expect(getReplacedJersey(playToRotation(recorder, 4))).toBe(9);
  });

  test('is carried into the next set', () => {
    const recorder = startTestMatch();

    changeLibero(recorder, 21);

    expect(getReplacedJersey(startNextSet(playSets(recorder, 'us')))).toBe(21);
  });

  test.each([7, null])('to %s ends the current replacement', expected => {
    const recorder = startTestMatch({setup: FOR_MIDDLES});

    changeLibero(recorder, expected);

    expect(getReplacedJersey(recorder)).toBe(expected);
  });
});

test.each([
  ['the libero believed off court', {}, 3],
  ['the player believed replaced', FOR_MIDDLES, 21],
])('a tap on %s is credited', (_name, setup, jersey) => {
  const recorder = playEvents(
    startTestMatch({setup}),
    `opp ${jersey} 5 12 kill`,
  );

  expect(getPlayerCounts(recorder, jersey)).toMatchObject({
    digs: 1,
    setsPlayed: 1,
  });
});

describe('a second libero', () => {
  test('has not played while on the bench', () => {
    const recorder = playEvents(
      startTestMatch({preset: 'usav', setup: TWO_LIBEROS}),
      'ace',
    );

    expect(
      [3, 18].map(jersey => getPlayerCounts(recorder, jersey).setsPlayed),
    ).toEqual([1, 0]);
  });

  test('takes over the serving slot of the first', () => {
    const recorder = playEvents(
      startTestMatch({preset: 'usav', setup: TWO_LIBEROS}),
      '3 ace',
    );

    changeLibero(recorder, 5, {liberoId: getPlayerId(18)});

    expect(getServerJersey(recorder)).toBe(18);
  });
});

describe('a serving libero', () => {
  const serveInRotation3 = () =>
    playEvents(
      playToRotation(startTestMatch({preset: 'nfhs', setup: FOR_MIDDLES}), 3),
      '3 opp opp-error',
    );

  test.each([
    ['standard', '(serve), (attack), dig'],
    ['fivb', '(serve), (attack), dig'],
    ['nfhs', 'serve'],
    ['usav', 'serve'],
    ['ncaa-women', 'serve'],
  ])('under %s, a first tap on the libero reads "%s"', (preset, expected) => {
    expect(formatKinds(playEvents(startTestMatch({preset}), '3'))).toBe(
      expected,
    );
  });

  test('gets the implied serves that follow', () => {
    expect(getPlayerCounts(playEvents(serveInRotation3(), 'ace'), 3).aces).toBe(
      1,
    );
  });

  test('serves again when the slot comes round', () => {
    const recorder = playToRotation(serveInRotation3(), 2);

    expect(getServerJersey(playToRotation(recorder, 3))).toBe(3);
  });

  test('is read as digging in any other slot', () => {
    const recorder = playToRotation(serveInRotation3(), 6);

    expect(formatKinds(playEvents(recorder, '3'))).toBe(
      '(serve), (attack), dig',
    );
  });

  test('cannot be put in to serve in another slot', () => {
    expect(changeLibero(playToRotation(serveInRotation3(), 6), 21)).toBe(
      'liberoServingSlot',
    );
  });

  test.each([
    ['9 ace', 9],
    ['sub 9 2', 2],
  ])('gives up the serve after "%s"', (event, expected) => {
    expect(getServerJersey(playEvents(serveInRotation3(), event))).toBe(
      expected,
    );
  });

  test.each([
    ['standard', 'nfhs', ['3 5 12 kill', 'ace']],
    ['nfhs', 'standard', ['3 opp opp-error', 'ace']],
  ])(
    'a change from %s to %s moves no recorded credit',
    (preset, nextPreset, events) => {
      const recorder = playEvents(startTestMatch({preset}), ...events);
      const expected = formatCredits(recorder);

      recorder.dispatch({
        type: 'updateMatch',
        changes: {rules: RULE_PRESETS[nextPreset]},
      });

      expect(formatCredits(recorder)).toBe(expected);
    },
  );
});
