import fc from 'fast-check';

import {MatchRecorder} from 'operations/MatchRecorder';
import {foldMatch} from 'rules/foldMatch';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {ACTION_GENERATORS} from '../../support/actionGenerators';
import {
  assertForWalks,
  playRandomActions,
  playRandomMatch,
  PROPERTY_OPTIONS,
  startRandomMatch,
  walkArbitrary,
} from '../../support/randomActions';

describe('the random walks', () => {
  const steps = [];
  let states;

  beforeAll(() => {
    states = fc
      .sample(walkArbitrary, PROPERTY_OPTIONS)
      .map(walk =>
        playRandomMatch(walk, {onStep: step => steps.push(step)}).getState(),
      );
  });

  test('have every action type and undo accepted', () => {
    const acceptedSteps = steps.filter(({isAccepted}) => isAccepted);
    expect(new Set(acceptedSteps.map(({type}) => type))).toEqual(
      new Set([...Object.keys(ACTION_GENERATORS), 'undo']),
    );
  });

  test('have most steps accepted', () => {
    const acceptedSteps = steps.filter(({isAccepted}) => isAccepted);
    expect(acceptedSteps.length / steps.length).toBeGreaterThan(0.85);
  });

  test.each(['live', 'final'])('often end on a %s match', expectedStatus => {
    const matching = states.filter(({status}) => status === expectedStatus);
    expect(matching.length / states.length).toBeGreaterThan(0.25);
  });
});

describe('any sequence of actions', () => {
  test('undoes step by step through each earlier state to the start', () => {
    assertForWalks(walk => {
      const recorder = startRandomMatch(walk);
      const states = [recorder.getState()];
      playRandomActions(recorder, walk, {
        onStep: ({type, isAccepted}) => {
          if (isAccepted && type === 'undo') {
            states.pop();
          } else if (isAccepted) {
            states.push(recorder.getState());
          }
        },
      });

      for (const expected of states.slice(0, -1).reverse()) {
        recorder.undo();
        const {log, sets, status} = recorder.getState();
        expect(log).toBe(expected.log);
        expect([status, sets.at(-1).current]).toEqual([
          expected.status,
          expected.sets.at(-1).current,
        ]);
      }
      expect(recorder.undo()).toBeNull();
    });
  });

  test('never mutates an earlier log', () => {
    assertForWalks(walk => {
      const recorder = playRandomMatch(walk);
      const {log} = recorder.getState();
      const expectedJson = JSON.stringify(log);

      playRandomActions(recorder, {seed: walk.seed + 1, stepCount: 50});

      expect(JSON.stringify(log)).toBe(expectedJson);
    });
  });

  test('undoes to an empty first set from the stored log alone', () => {
    assertForWalks(walk => {
      const relaunched = new MatchRecorder(
        playRandomMatch(walk).getState(),
        createSimulatedEnvironment(),
      );

      let undoneStep;
      do {
        undoneStep = relaunched.undo();
      } while (undoneStep !== null);

      expect(relaunched.getState()).toMatchObject({
        status: 'live',
        log: {sets: [{index: 0, events: []}]},
      });
    });
  });

  test('leaves a log that folds to the same state after a JSON round trip', () => {
    assertForWalks(walk => {
      const state = playRandomMatch(walk).getState();

      expect(foldMatch(JSON.parse(JSON.stringify(state.log)))).toEqual(state);
    });
  });

  test("leaves an open rally only as its set's last event", () => {
    assertForWalks(walk => {
      const earlierEvents = playRandomMatch(walk)
        .getState()
        .log.sets.flatMap(({events}) => events.slice(0, -1));

      expect(earlierEvents.filter(({outcome}) => outcome === null)).toEqual([]);
    });
  });
});
