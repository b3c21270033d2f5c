import fc from 'fast-check';

import {storeMatchState} from 'operations/matches';
import {foldMatch} from 'rules/foldMatch';
import {summarizeMatch} from 'rules/selectors';

import {createRandom} from '../../../dev/sample/random';
import {addMatch, createSeasonDevice} from '../../support/devices';
import {playEvents, startNextSet, TEST_SEASON} from '../../support/matches';
import {
  playRandomActions,
  PROPERTY_OPTIONS,
  startRandomMatch,
  walkArbitrary,
} from '../../support/randomActions';

const WALK_OPTIONS = {...PROPERTY_OPTIONS, numRuns: 10};
const DAY_MS = 24 * 60 * 60 * 1000;

/** Each step causes one write. */
const STEPS = [
  ...['5', 'ace', '5', 'opp', 'timeout us', 'sub 15 2', '7', 'error'].map(
    event => recorder => playEvents(recorder, event),
  ),
  recorder => recorder.undo(),
  recorder =>
    recorder.dispatch({
      type: 'deleteEvent',
      eventId: recorder.getState().log.sets[0].events[0].id,
    }),
  recorder => recorder.dispatch({type: 'endSet', winner: 'us'}),
  startNextSet,
  recorder => recorder.undo(),
  startNextSet,
  recorder => playEvents(recorder, 'opp'),
];

async function expectStoredState({repository}, recorder) {
  const state = recorder.getState();
  expect(foldMatch(await repository.loadMatchLog(state.log.match.id))).toEqual(
    state,
  );
  expect(await repository.listMatches(TEST_SEASON.id)).toContainEqual({
    ...summarizeMatch(state),
    revision: expect.any(Number),
  });
}

async function openRandomMatch(device, walk) {
  const state = startRandomMatch(walk).getState();
  await storeMatchState(device, state);
  const recorder = await device.recorders.openRecorder(state.log.match.id);
  recorder.subscribe(() => {});
  return recorder;
}

/** Plays the walk in short bursts. After each it waits for the writes, then for `afterBurst`. */
async function playInBursts(device, recorders, walk, afterBurst = undefined) {
  const burstLength = 7;
  for (let index = 0; index * burstLength < walk.stepCount; index += 1) {
    playRandomActions(
      recorders[index % recorders.length],
      {seed: walk.seed + index, stepCount: burstLength},
      {clock: device.clock},
    );
    await device.writeQueue.flush();
    await afterBurst?.();
  }
}

const assertForStoredWalks = assertion =>
  fc.assert(
    fc.asyncProperty(walkArbitrary, async walk => {
      const device = await createSeasonDevice();
      await assertion(device, await openRandomMatch(device, walk), walk);
    }),
    WALK_OPTIONS,
  );

describe.each(STEPS.map((_step, index) => index))(
  'when the disk fills at write %d and tapping goes on',
  failingIndex => {
    async function playSteps(fault) {
      const device = await createSeasonDevice();
      const matchId = await addMatch(device);
      const recorder = await device.recorders.openRecorder(matchId);
      device.database.injectFaults(index =>
        index >= failingIndex ? fault : null,
      );
      const logsBeforeStep = [];
      for (const playStep of STEPS) {
        logsBeforeStep.push(recorder.getState().log);
        playStep(recorder);
        await device.writeQueue.flush();
      }
      return {device, matchId, recorder, logsBeforeStep};
    }

    test('the earlier actions stay stored', async () => {
      const {device, matchId, logsBeforeStep} = await playSteps('rollback');

      expect(await device.repository.loadMatchLog(matchId)).toEqual(
        logsBeforeStep[failingIndex],
      );
    });

    test('the later actions are reported as unsaved', async () => {
      const {device} = await playSteps('rollback');

      expect(device.writeQueue.getState().unsavedCount).toBe(
        STEPS.length - failingIndex,
      );
    });

    test.each(['rollback', 'lostReply'])(
      'a retry after a %s stores each action once',
      async fault => {
        const {device, recorder} = await playSteps(fault);
        device.database.injectFaults(() => null);

        await device.writeQueue.flushOrThrow();

        await expectStoredState(device, recorder);
      },
    );
  },
);

describe('the stored log folds to the state in memory', () => {
  test('throughout a random walk', () =>
    assertForStoredWalks((device, recorder, walk) =>
      playInBursts(device, [recorder], walk, () =>
        expectStoredState(device, recorder),
      ),
    ));

  test('after random write failures and a retry', () =>
    assertForStoredWalks(async (device, recorder, walk) => {
      const random = createRandom(walk.seed);
      device.database.injectFaults(() =>
        random.drawWeighted([
          [null, 8],
          ['rollback', 1],
          ['lostReply', 1],
        ]),
      );
      await playInBursts(device, [recorder], walk);
      device.database.injectFaults(() => null);

      await device.writeQueue.flushOrThrow();

      await expectStoredState(device, recorder);
    }));

  test('for two live matches recorded in turns', () =>
    assertForStoredWalks(async (device, recorder, walk) => {
      const otherRecorder = await openRandomMatch(device, walk);

      await playInBursts(device, [recorder, otherRecorder], walk);

      await expectStoredState(device, recorder);
      await expectStoredState(device, otherRecorder);
    }));

  test('while the clock jumps in both directions', () =>
    assertForStoredWalks(async (device, recorder, walk) => {
      const random = createRandom(walk.seed);

      await playInBursts(device, [recorder], walk, () =>
        device.clock.advanceTime(
          Math.round(random.drawBetween(-DAY_MS, DAY_MS)),
        ),
      );

      await expectStoredState(device, recorder);
    }));
});

test('actions that outrun the disk are stored by one write', async () => {
  const device = await createSeasonDevice();
  const recorder = await device.recorders.openRecorder(await addMatch(device));
  device.database.injectFaults(index => (index > 0 ? 'rollback' : null));

  STEPS.forEach(playStep => playStep(recorder));
  await device.writeQueue.flushOrThrow();

  await expectStoredState(device, recorder);
});
