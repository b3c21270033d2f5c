import fc from 'fast-check';

import {RULE_PRESET_IDS, VENUES} from 'types/match';
import {RULE_PRESETS} from 'rules/presets';
import {findLiveSet} from 'rules/selectors';

import {createRandom} from '../../dev/sample/random';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {ACTION_GENERATORS, drawSetSetup} from './actionGenerators';
import {startTestMatch} from './matches';

/** For `fc.assert`. The fixed seed makes every run play the same walks. */
export const PROPERTY_OPTIONS = {seed: 2026, numRuns: 40};

const REPAIR_WEIGHTS = {
  annotateTouch: 3,
  replaceEvent: 1,
  insertEvent: 1,
  deleteEvent: 1,
  correctSetSetup: 0.4,
  rerotateSet: 0.6,
  undo: 3,
};
const BETWEEN_SETS_WEIGHTS = {...REPAIR_WEIGHTS, startSet: 20, skipSet: 3};
const LIVE_SET_WEIGHTS = {
  ...REPAIR_WEIGHTS,
  recordTouch: 70,
  recordOutcome: 28,
  ratePass: 6,
  markSpot: 6,
  toggleSentFree: 2,
  substitutePlayer: 4,
  recordTimeout: 1,
  changeLibero: 2,
  fixRotation: 1,
  awardPoint: 2,
  adjustScore: 1,
  endSet: 0.3,
  startVideoClock: 0.4,
  updateMatch: 1,
};

function getStepWeights(state) {
  if (findLiveSet(state)) {
    return LIVE_SET_WEIGHTS;
  }
  return state.status === 'final' ? REPAIR_WEIGHTS : BETWEEN_SETS_WEIGHTS;
}

/** Most targets are low, so that sets and matches end within a walk. */
const setScoringArbitrary = fc
  .record({
    target: fc.constantFrom(5, 7, 9, 11, 15, 25),
    hasCap: fc.boolean(),
    startingScore: fc.constantFrom(0, 0, 0, 4),
  })
  .map(({target, hasCap, startingScore}) => ({
    target,
    cap: hasCap ? target + 2 : null,
    startingScore,
  }));

const createPlainRecord = model => fc.record(model, {noNullPrototype: true});

/** A walk as plain data. Only `stepCount` shrinks, so a counterexample ends on the failing step. */
export const walkArbitrary = fc.noBias(
  createPlainRecord({
    seed: fc.noShrink(fc.nat()),
    stepCount: fc.nat(500),
    preset: fc.noShrink(fc.constantFrom(...RULE_PRESET_IDS)),
    match: fc.noShrink(
      createPlainRecord({
        bestOf: fc.constantFrom(3, 5),
        format: createPlainRecord({
          fixedSetCount: fc.constantFrom(null, null, null, 1, 2, 3),
          regularSet: setScoringArbitrary,
          decidingSet: setScoringArbitrary,
        }),
        switchSides: fc.boolean(),
        venue: fc.constantFrom(...VENUES),
        endingsOnly: fc.constantFrom(false, false, false, true),
      }),
    ),
  }),
);

/** A recorder at the start of set 1 of the walk's match. `options` go to `startTestMatch`. */
export function startRandomMatch({seed, preset, match}, options = {}) {
  const setup = drawSetSetup(createRandom(seed), RULE_PRESETS[preset]);
  return startTestMatch({preset, match, setup, ...options});
}

/**
 * Plays the walk's steps on a recorder that has a set and uses TEST_PLAYERS. `clock` is the
 * recorder's simulated clock, which is advanced before each step. `onStep` receives
 * `{type, isAccepted}` after each step, where `type` is a MatchAction type or 'undo'.
 */
export function playRandomActions(
  recorder,
  {seed, stepCount},
  {clock = undefined, onStep = undefined} = {},
) {
  const random = createRandom(seed);
  const {createId} = createSimulatedEnvironment(`walk${seed}`).ids;
  const playStep = (type, state) => {
    if (type === 'undo') {
      return recorder.undo() !== null;
    }
    const set = state.sets.at(-1);
    const fields = ACTION_GENERATORS[type]({random, state, set, createId});
    return fields !== null && recorder.dispatch({type, ...fields}) === null;
  };
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const state = recorder.getState();
    const type = random.drawWeighted(Object.entries(getStepWeights(state)));
    const elapsedMs = Math.floor(random.drawBetween(0, 4000));
    clock?.advanceTime(elapsedMs);
    const isAccepted = playStep(type, state);
    onStep?.({type, isAccepted});
  }
  return recorder;
}

/** Starts the walk's match and plays all of its steps. Returns the recorder. */
export function playRandomMatch(walk, {onStep = undefined} = {}) {
  const environment = createSimulatedEnvironment(`match${walk.seed}`);
  const recorder = startRandomMatch(walk, {environment});
  return playRandomActions(recorder, walk, {clock: environment.clock, onStep});
}

/** Runs `assertion` on each seeded walk. */
export function assertForWalks(assertion) {
  fc.assert(fc.property(walkArbitrary, assertion), PROPERTY_OPTIONS);
}
