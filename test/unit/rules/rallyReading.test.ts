import {OUTCOMES} from 'types/rally';
import {isOutcomePossible} from 'rules/outcomes';

import {
  formatCredits,
  formatKinds,
  getLatestRally,
  playRally,
} from '../../support/rallyNotation';

describe('kinds', () => {
  test.each`
    name                                                   | serves    | taps                  | expected
    ${'a tap on the server is the only serve'}             | ${'us'}   | ${'5'}                | ${'serve'}
    ${'a second tap on the server is a dig'}               | ${'us'}   | ${'5 5'}              | ${'serve, (attack), dig'}
    ${'an unknown player can be the server'}               | ${'us'}   | ${'? opp'}            | ${'serve, attack'}
    ${'two unknown taps can be two players'}               | ${'them'} | ${'? ? 12'}           | ${'(serve), pass, set, attack'}
    ${'two taps ending on a non-setter are block and dig'} | ${'us'}   | ${'opp 9 3'}          | ${'(serve), attack, block, dig'}
    ${'two taps ending on the setter are dig and set'}     | ${'us'}   | ${'opp 9 5'}          | ${'(serve), attack, dig, set'}
    ${'three taps hold no block'}                          | ${'us'}   | ${'opp 9 3 12'}       | ${'(serve), attack, dig, set, attack'}
    ${'a back-row player cannot block'}                    | ${'us'}   | ${'opp 7'}            | ${'(serve), attack, dig'}
    ${'a serve cannot be blocked'}                         | ${'them'} | ${'opp 9'}            | ${'serve, pass'}
    ${'an override wins'}                                  | ${'us'}   | ${'opp 7=block'}      | ${'(serve), attack, block'}
    ${'one player cannot hit twice running'}               | ${'them'} | ${'3 7 7'}            | ${'(serve), pass, attack, (attack), dig'}
    ${'a repeated hitter ends the three hits'}             | ${'us'}   | ${'9 5 12 12'}        | ${'(serve), (attack), dig, set, attack, (attack), block'}
    ${'Free ball after Opponent marks that tap'}           | ${'us'}   | ${'opp opp=freeball'} | ${'(serve), freeball'}
    ${'Free ball after their serve is a new possession'}   | ${'them'} | ${'opp opp=freeball'} | ${'serve, freeball'}
  `('$name', ({serves, taps, expected}) => {
    expect(formatKinds(playRally(serves, taps))).toBe(expected);
  });
});

describe('credits', () => {
  test.each`
    name                                         | serves    | taps                  | expected
    ${'an ace is one tap'}                       | ${'us'}   | ${'ace'}              | ${'5: SrvAtt, SA, sr4; Opp: RE'}
    ${'a tapped server wins over the order'}     | ${'us'}   | ${'7 ace'}            | ${'7: SrvAtt, SA, sr4; Opp: RE'}
    ${'an unknown hitter is Team'}               | ${'them'} | ${'3 5 ? kill'}       | ${'3: Rec; 5: SetAtt, A; Team: TA, K'}
    ${'an untapped blocker is Team'}             | ${'us'}   | ${'block'}            | ${'5: SrvAtt; Team: BS; Opp: TA, E'}
    ${'a failed cover needs no Their block tap'} | ${'them'} | ${'7 5 12 3 blocked'} | ${'7: Rec; 5: SetAtt; 12: TA, E; Opp: Blk'}
    ${'a playable reception rules out an ace'}   | ${'them'} | ${'3/1 opp-point'}    | ${'3: Rec, pr1; Opp: TA, K'}
    ${'a back-row hitter is not the blocker'}    | ${'us'}   | ${'9 3 7 block'}      | ${'5: SrvAtt; 9: D; 3: SetAtt; 7: TA; Team: BS; Opp: 2 TA, E'}
    ${'an open rally counts for nothing'}        | ${'them'} | ${'3/2 5 12'}         | ${''}
  `('$name', ({serves, taps, expected}) => {
    expect(formatCredits(playRally(serves, taps))).toBe(expected);
  });

  test('a 51-touch rally is counted whole', () => {
    const recorder = playRally(
      'them',
      `3 5 12 ${'opp 3 5 12 '.repeat(12)}kill`,
    );

    expect(getLatestRally(recorder).rally.touches).toHaveLength(51);
    expect(formatCredits(recorder)).toBe(
      '3: Rec, 12 D; 5: 13 SetAtt, A; 12: 13 TA, K; Opp: 12 TA',
    );
  });
});

test.each([
  ['us', '5', []],
  ['us', '5 opp', ['serveError']],
  ['us', '5 opp 3', ['ace', 'serveError']],
  ['them', 'opp', []],
  ['them', 'opp 3 5', ['serveError']],
  ['them', '3 5 12', ['ace', 'serveError']],
  ['them', '3 opp', ['ace', 'serveError']],
])('served by %s, the taps "%s" rule out %j', (serves, taps, expected) => {
  const {rally} = getLatestRally(playRally(serves, taps));

  expect(
    OUTCOMES.filter(outcome => !isOutcomePossible(outcome, rally)),
  ).toEqual(expected);
});

test('an unknown player is no blocker in a possession before the winning block', () => {
  expect(formatKinds(playRally('us', 'opp ? 12 opp 9 block'))).toBe(
    '(serve), attack, dig, attack, attack, block',
  );
});
