import {RULE_PRESETS} from 'rules/presets';
import {countSubstitutionsUsed} from 'rules/substitutions';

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
  playRally,
} from '../../support/rallyNotation';

/** Dispatches changes such as '12>8 8!14', where '!' is for injury. Returns the last refusal or null. */
function dispatchSubstitutions(recorder, notation) {
  const refusals = notation.split(' ').map(change => {
    const [outId, inId] = change.split(/[>!]/).map(getPlayerId);
    return recorder.dispatch({
      type: 'substitutePlayer',
      outId,
      inId,
      injury: change.includes('!'),
    });
  });
  expect(refusals.slice(0, -1).filter(Boolean)).toEqual([]);
  return refusals.at(-1);
}

const repeatPair = count =>
  Array.from({length: count}, (_, index) =>
    index % 2 === 0 ? '12>8' : '8>12',
  ).join(' ');

const changeRules = (recorder, changes) =>
  recorder.dispatch({
    type: 'updateMatch',
    changes: {rules: {...RULE_PRESETS.standard, ...changes}},
  });

test.each([
  ['standard', '8>2', 'playerNotOnCourt'],
  ['standard', '12>7', 'playerAlreadyOnCourt'],
  ['standard', '7>3', 'liberoCannotSubstitute'],
  ['standard', '12>8 8>12 12>8', null],
  ['standard', '12>8 8>2', 'fixedPairs'],
  ['standard', '12>8 7>12', 'fixedPairs'],
  ['standard', '12>8 8>12 12>2', 'fixedPairs'],
  ['standard', '12>8 8>12 7>8', 'fixedPairs'],
  ['nfhs', '12>8 8>2 2>12', null],
  ['nfhs', '12>8 7>12', 'sameSlot'],
  ['usav', '12>8 8>2 2>8', null],
  ['usav', '12>8 8>12 7>8', 'sameSlot'],
  ['ncaa-women', '12>8 8>12 12>2', null],
  ['ncaa-women', '12>8 8>2 7>8', 'sameSlot'],
  ['fivb', '12>8 8>12', null],
  ['fivb', '12>8 8>2', 'fixedPairs'],
  ['fivb', '12>8 8>12 12>8', 'fixedPairsOnce'],
])('under %s, "%s" ends with the refusal %s', (preset, notation, expected) => {
  expect(dispatchSubstitutions(startTestMatch({preset}), notation)).toBe(
    expected,
  );
});

describe('the limit', () => {
  test.each([
    ['standard', 15],
    ['nfhs', 18],
    ['usav', 15],
    ['ncaa-women', 15],
  ])('under %s is %i', (preset, limit) => {
    expect(
      dispatchSubstitutions(startTestMatch({preset}), repeatPair(limit + 1)),
    ).toBe('substitutionLimit');
  });

  test('under fivb is 6', () => {
    const recorder = startTestMatch({preset: 'fivb'});

    expect(
      dispatchSubstitutions(recorder, '12>8 8>12 7>2 2>7 9>14 14>9 5>10'),
    ).toBe('substitutionLimit');
  });

  test('can be raised in mid-set', () => {
    const recorder = startTestMatch();
    dispatchSubstitutions(recorder, repeatPair(15));

    changeRules(recorder, {substitutionLimit: 18});

    expect(dispatchSubstitutions(recorder, '8>12')).toBeNull();
  });

  test('and the pairs start afresh in each set', () => {
    const recorder = startTestMatch();
    dispatchSubstitutions(recorder, repeatPair(15));

    startNextSet(playSets(recorder, 'us'));

    expect(dispatchSubstitutions(recorder, '7>8')).toBeNull();
  });
});

test('unrestricted re-entry lets a player return in another slot', () => {
  const recorder = startTestMatch();

  changeRules(recorder, {reentry: 'unrestricted'});

  expect(dispatchSubstitutions(recorder, '12>8 7>12')).toBeNull();
});

describe('an injury substitution', () => {
  test.each([
    ['passes the limit', 'standard', `${repeatPair(15)} 7!2`],
    ['breaks a fixed pair', 'standard', '12>8 8!2'],
    ['hands the pair to the replacement', 'standard', '12>8 8!2 2>12'],
    ["leaves a starter's replacement free to pair", 'fivb', '12!8 8>2 2>8'],
    ['can bring on the libero', 'standard', '12!3'],
  ])('%s', (_name, preset, notation) => {
    expect(
      dispatchSubstitutions(startTestMatch({preset}), notation),
    ).toBeNull();
  });

  test('cannot bring on a player who is on court', () => {
    expect(dispatchSubstitutions(startTestMatch(), '12!7')).toBe(
      'playerAlreadyOnCourt',
    );
  });

  test('is not counted', () => {
    const recorder = startTestMatch();

    dispatchSubstitutions(recorder, '7>2 12!8');

    expect(countSubstitutionsUsed(getLastSet(recorder).current)).toBe(1);
  });

  test('makes the libero a regular player, whose first tap is no serve', () => {
    const recorder = startTestMatch({preset: 'nfhs'});

    dispatchSubstitutions(recorder, '7!3');

    expect(formatKinds(playEvents(recorder, '3'))).toBe(
      '(serve), (attack), dig',
    );
  });
});

describe('a substitute', () => {
  test('serves in the slot of the player replaced', () => {
    const recorder = playEvents(startTestMatch(), 'ace', 'sub 5 10', 'ace');

    expect(formatCredits(recorder)).toBe(
      '5: SrvAtt, SA, sr4; 10: SrvAtt, SA, sr4; Opp: 2 RE',
    );
  });

  test('has played the set without touching the ball', () => {
    expect(
      getPlayerCounts(playEvents(startTestMatch(), 'sub 12 8'), 8).setsPlayed,
    ).toBe(1);
  });

  test('entered during a rally is on court for that rally', () => {
    const recorder = playEvents(playRally('us', 'opp'), 'sub 9 14', '14 kill');

    expect(getPlayerCounts(recorder, 14).soloBlocks).toBe(1);
  });
});
