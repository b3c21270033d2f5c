import {analyzeRally} from 'rules/rally/analyzeRally';
import {
  annotateTouch,
  findAlternativeReading,
  findRatingTargetIndex,
} from 'rules/rally/annotations';

import {buildTestReport, getPlayerId} from '../../support/matches';
import {
  formatCredits,
  formatKinds,
  getLatestRally,
  playRally,
} from '../../support/rallyNotation';
import {assertForWalks, playRandomMatch} from '../../support/randomActions';

const SPOT = {x: 0.5, y: 0.8};

function findLatestAlternative(recorder) {
  const {analysis} = getLatestRally(recorder);
  return findAlternativeReading(analysis);
}

function annotateLatestRally(recorder, targetIndex, changes) {
  const rallyId = getLatestRally(recorder).rally.id;
  return recorder.dispatch({
    type: 'annotateTouch',
    rallyId,
    targetIndex,
    changes,
  });
}

describe('the alternative reading', () => {
  test.each`
    serves    | taps                   | endingsOnly | expected
    ${'us'}   | ${'opp 9 kill'}        | ${false}    | ${'5: SrvAtt; 9: TA, K; Opp: TA'}
    ${'us'}   | ${'opp 9=attack kill'} | ${false}    | ${'5: SrvAtt; 9: BS; Opp: TA, E'}
    ${'us'}   | ${'opp 9 error'}       | ${false}    | ${'5: SrvAtt; 9: DigErr; Opp: TA, K'}
    ${'them'} | ${'3 5 error'}         | ${false}    | ${'3: Rec; 5: TA, E'}
    ${'them'} | ${'12 error'}          | ${true}     | ${'12: Rec, RE; Opp: SA'}
    ${'them'} | ${'7 error'}           | ${true}     | ${'7: TA, E'}
    ${'us'}   | ${'5 error'}           | ${true}     | ${'5: SrvAtt, TA, E'}
  `(
    'of "$taps" credits "$expected"',
    ({serves, taps, endingsOnly, expected}) => {
      const recorder = playRally(serves, taps, {match: {endingsOnly}});
      const {targetIndex, kind} = findLatestAlternative(recorder);

      annotateLatestRally(recorder, targetIndex, {override: kind});

      expect(formatCredits(recorder)).toBe(expected);
    },
  );

  test.each([
    ['them', '3 5 12 kill'],
    ['them', '3 5 12 error'],
    ['them', '3 error'],
    ['us', '5 error'],
    ['us', 'kill'],
  ])('is absent when served by %s with the taps "%s"', (serves, taps) => {
    expect(findLatestAlternative(playRally(serves, taps))).toBeNull();
  });
});

describe('a rating', () => {
  test('can follow the outcome', () => {
    const recorder = playRally('them', '3 5 12 kill');

    recorder.dispatch({type: 'ratePass', rating: 3});

    expect(formatCredits(recorder)).toContain('3: Rec, pr3');
  });

  test('of their pass rates an implied serve', () => {
    expect(formatCredits(playRally('us', 'opp/1 opp-error'))).toContain(
      '5: SrvAtt, sr3',
    );
  });

  test.each([
    ['them', '7 error'],
    ['them', 'opp-error'],
    ['us', 'ace'],
    ['us', 'serve-error'],
  ])(
    'is not asked for when served by %s with the taps "%s"',
    (serves, taps) => {
      const {analysis} = getLatestRally(playRally(serves, taps));

      expect(findRatingTargetIndex(analysis)).toBeNull();
    },
  );
});

describe('a spot', () => {
  test.each([
    ['us', 'ace', {team: 'us', skill: 'serve', playerKey: getPlayerId(5)}],
    [
      'them',
      '3 5 12 kill',
      {team: 'us', skill: 'attack', playerKey: getPlayerId(12)},
    ],
    ['them', '3 error', {team: 'them', skill: 'serve'}],
    ['them', '3 5 12 opp-point', {team: 'them', skill: 'attack'}],
  ])(
    'served by %s, after "%s" belongs to the last ball',
    (serves, taps, {team, skill, ...expected}) => {
      const recorder = playRally(serves, taps);

      recorder.dispatch({type: 'markSpot', spot: SPOT});

      expect(buildTestReport(recorder).totals.spots[team][skill]).toMatchObject(
        [{...expected, ...SPOT}],
      );
    },
  );

  test('for their kill credits no dig', () => {
    const recorder = playRally('us', 'opp opp-point');

    recorder.dispatch({type: 'markSpot', spot: SPOT});

    expect(formatCredits(recorder)).toBe('5: SrvAtt; Opp: TA, K');
  });

  test('is refused for a blocked attack', () => {
    const recorder = playRally('them', '3 5 12 blocked');

    expect(recorder.dispatch({type: 'markSpot', spot: SPOT})).toBe(
      'targetNotFound',
    );
  });
});

test.each([
  ['3 5 12 opp', '(serve), pass, set, freeball, attack'],
  ['3 5 12=freeball', '(serve), pass, set, attack'],
])('Sent free after "%s" toggles our last touch', (taps, expected) => {
  const recorder = playRally('them', taps);

  recorder.dispatch({type: 'toggleSentFree'});

  expect(formatKinds(recorder)).toBe(expected);
});

describe('annotating an implied touch', () => {
  test('can give a Team kill to a player', () => {
    const recorder = playRally('them', 'kill');

    annotateLatestRally(recorder, 1, {playerId: getPlayerId(12)});

    expect(formatCredits(recorder)).toBe('12: TA, K');
  });

  test('leaves the kinds of the taps derived', () => {
    const recorder = playRally('them', '3 5 12 opp-point');

    annotateLatestRally(recorder, 4, {opponentNumber: 11});

    const {touches} = getLatestRally(recorder).rally;
    expect(touches.map(({override}) => override)).toEqual([
      null,
      null,
      null,
      'attack',
    ]);
  });

  test('changes no credit in any rally', () => {
    const listCredits = ({cause, touches}) => [
      cause,
      ...touches.map(({playerId, kind, result, isAssist, isAttackAttempt}) =>
        [playerId, kind, result, isAssist, isAttackAttempt].join(),
      ),
    ];
    assertForWalks(walk => {
      const {sets} = buildTestReport(playRandomMatch(walk));
      for (const {analysis} of sets.flatMap(({rallies}) => rallies)) {
        for (const touch of analysis.touches.filter(
          ({touchIndex}) => touchIndex === null,
        )) {
          const annotated = annotateTouch(
            analysis,
            analysis.touches.indexOf(touch),
            SPOT,
          );

          expect(
            listCredits(analyzeRally(annotated, analysis.context)),
          ).toEqual(listCredits(analysis));
        }
      }
    });
  });
});
