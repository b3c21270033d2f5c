import {mapInTimeSlices, PROGRESS_INTERVAL_MS} from 'operations/timeSlices';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';

test.each([100, -100])(
  'lets timers run after an item that moves the clock by %d ms',
  async elapsedMs => {
    const {clock} = createSimulatedEnvironment();
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);

    const results = await mapInTimeSlices(
      [1, 2],
      () => {
        clock.advanceTime(elapsedMs);
        return hasTimerRun;
      },
      {clock},
    );

    expect(results).toEqual([false, true]);
  },
);

test('reports progress once in each progress interval', async () => {
  const {clock} = createSimulatedEnvironment();
  const completedCounts = [];

  await mapInTimeSlices(
    [1, 2, 3, 4, 5, 6],
    () => clock.advanceTime(PROGRESS_INTERVAL_MS / 2),
    {
      clock,
      onProgress: ({completedCount}) => completedCounts.push(completedCount),
    },
  );

  expect(completedCounts).toEqual([1, 3, 5]);
});
