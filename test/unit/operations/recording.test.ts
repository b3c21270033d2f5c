import {getServerId} from 'rules/libero';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {
  buildTestReport,
  getLastSet,
  getScore,
  playEvents,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {playSets} from '../../support/playSets';
import {
  formatCredits,
  formatKinds,
  getJerseyNumber,
  getLatestRally,
  playRally,
} from '../../support/rallyNotation';

function startTimedMatch(options = {}) {
  const environment = createSimulatedEnvironment();
  return {
    clock: environment.clock,
    recorder: startTestMatch({...options, environment}),
  };
}

test.each([
  ['100 ms apart', 100, [0, 100, 200]],
  ['on a frozen clock', 0, [0, 0, 0]],
  ['on a clock that runs backwards', -5000, [0, 0, 0]],
])(
  'taps %s all register in order, with no rating or spot',
  (_name, intervalMs, expectedOffsets) => {
    const {clock, recorder} = startTimedMatch({setup: {firstServer: 'them'}});

    for (const tap of ['3', '5', '12', 'kill']) {
      playEvents(recorder, tap);
      clock.advanceTime(intervalMs);
    }

    expect(formatCredits(recorder)).toBe('3: Rec; 5: SetAtt, A; 12: TA, K');
    expect(getLatestRally(recorder).rally.touches).toMatchObject(
      expectedOffsets.map(offsetMs => ({offsetMs, rating: null, x: null})),
    );
  },
);

describe('Opponent tapped again', () => {
  test('on their serve leaves our first touch a reception', () => {
    expect(formatCredits(playRally('them', 'opp opp 3 5 12 kill'))).toBe(
      '3: Rec; 5: SetAtt, A; 12: TA, K',
    );
  });

  test('for each of their three hits is one attack', () => {
    const {clock, recorder} = startTimedMatch();

    for (const tap of ['5', 'opp', 'opp', 'opp', 'opp-point']) {
      playEvents(recorder, tap);
      clock.advanceTime(1500);
    }

    expect(formatKinds(recorder)).toBe('serve, attack');
  });

  test('after an untapped possession of ours is a second possession', () => {
    const {clock, recorder} = startTimedMatch();
    playEvents(recorder, '5 opp');
    clock.advanceTime(6000);

    playEvents(recorder, 'opp opp-point');

    expect(formatKinds(recorder)).toBe('serve, attack, attack');
  });
});

test('a refused action leaves none of its transaction behind', () => {
  const recorder = playRally('them', '3 5 12');
  const expected = recorder.getState();

  const refusal = recorder.dispatch(
    {type: 'recordTimeout', team: 'us'},
    {type: 'recordOutcome', outcome: 'ace'},
  );

  expect(refusal).toBe('impossibleOutcome');
  expect(recorder.getState()).toBe(expected);
});

describe('videoSeconds', () => {
  test.each([
    [42000, 42],
    [0, 0],
    [-1000, null],
  ])(
    'of a first tap %i ms after the clock starts is %s',
    (elapsedMs, expected) => {
      const {clock, recorder} = startTimedMatch();
      recorder.dispatch({type: 'startVideoClock'});
      clock.advanceTime(elapsedMs);

      playEvents(recorder, '5');
      clock.advanceTime(3000);
      playEvents(recorder, 'ace');

      expect(getLatestRally(recorder).rally.videoSeconds).toBe(expected);
    },
  );

  test('is null when the clock was never started', () => {
    const recorder = playRally('us', 'ace', {match: {videoEnabled: true}});

    expect(getLatestRally(recorder).rally.videoSeconds).toBeNull();
  });
});

describe('undo', () => {
  test('of a side-out restores score, rotation and server', () => {
    const recorder = playRally('them', '3 5 12 kill');

    recorder.undo();

    const {current} = getLastSet(recorder);
    expect(current).toMatchObject({
      usScore: 0,
      rotation: 1,
      servingTeam: 'them',
    });
    expect(getJerseyNumber(getServerId(current))).toBe(5);
  });

  test('of an outcome reopens the touches', () => {
    const recorder = playRally('them', '3 5 12 kill');

    recorder.undo();

    expect(formatCredits(playEvents(recorder, 'error'))).toBe(
      '3: Rec; 5: SetAtt; 12: TA, E',
    );
  });

  test('at 0–0 of set 1 changes nothing', () => {
    const recorder = startTestMatch();
    const expected = recorder.getState();

    expect(recorder.undo()).toBeNull();
    expect(recorder.getState()).toBe(expected);
  });

  test('crosses the end of a set', () => {
    const recorder = startNextSet(playSets(startTestMatch(), 'us'));

    recorder.undo();
    recorder.undo();

    expect(getScore(recorder)).toEqual([24, 0]);
  });

  test('crosses the end of the match', () => {
    const recorder = playSets(startTestMatch(), 'us', 'us');

    recorder.undo();

    expect(recorder.getState().status).toBe('live');
  });
});

describe('catching up', () => {
  test.each(['unrecorded', 'penalty'])(
    'a point with cause %s rotates us and credits nobody',
    cause => {
      const recorder = startTestMatch({setup: {firstServer: 'them'}});

      recorder.dispatch({type: 'awardPoint', pointTo: 'us', cause});

      expect(getLastSet(recorder).current).toMatchObject({
        usScore: 1,
        servingTeam: 'us',
        rotation: 2,
      });
      expect(buildTestReport(recorder).totals.points.us[cause]).toBe(1);
      expect(formatCredits(recorder)).toBe('');
    },
  );

  test('a bare point voids the open rally', () => {
    const recorder = playRally('them', '3/2 5');

    recorder.dispatch({
      type: 'awardPoint',
      pointTo: 'them',
      cause: 'unrecorded',
    });

    expect(getLatestRally(recorder).rally.outcome).toBe('replay');
  });

  test('a replay scores nothing and credits nobody', () => {
    const recorder = playRally('them', '3/2 5 12');

    recorder.dispatch({type: 'recordOutcome', outcome: 'replay'});

    expect(getScore(recorder)).toEqual([0, 0]);
    expect(formatCredits(recorder)).toBe('');
  });

  test('play continues from an adjusted score and rotation', () => {
    const recorder = startTestMatch();

    recorder.dispatch({
      type: 'adjustScore',
      usScore: 11,
      themScore: 9,
      servingTeam: 'us',
      rotation: 4,
    });
    playEvents(recorder, 'ace');

    expect(getScore(recorder)).toEqual([12, 9]);
    expect(formatCredits(recorder)).toBe('15: SrvAtt, SA, sr4; Opp: RE');
  });

  test.each([-1, 1.5, 200, NaN])('the score %d is refused', usScore => {
    expect(
      startTestMatch().dispatch({
        type: 'adjustScore',
        usScore,
        themScore: 0,
        servingTeam: 'us',
        rotation: 1,
      }),
    ).toBe('invalidScore');
  });

  test('giving them the serve in mid-rally drops our rated implied serve', () => {
    const recorder = playRally('us', 'opp/2 3');

    recorder.dispatch({type: 'fixRotation', rotation: 1, servingTeam: 'them'});

    expect(formatKinds(recorder)).toBe('serve, pass');
  });
});
