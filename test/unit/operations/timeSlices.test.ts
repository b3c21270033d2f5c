import {mapInTimeSlices} from 'operations/timeSlices';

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
