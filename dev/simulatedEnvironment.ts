import type {ActionEnvironment} from 'operations/actions/types';
import type {Clock} from 'services/system';

export interface SimulatedClock extends Clock {
  setTime(time: number): void;
  advanceTime(milliseconds: number): void;
}

export interface SimulatedEnvironment extends ActionEnvironment {
  clock: SimulatedClock;
}

const UUID_LENGTH = 36;

/** A clock that moves only when told to, and sequential ids as long as real ones. */
export function createSimulatedEnvironment(
  idPrefix: string = 'id',
  startTime: number = new Date(2026, 8, 1, 18).getTime(),
): SimulatedEnvironment {
  let time = startTime;
  let idCount = 0;
  return {
    clock: {
      getTime: () => time,
      setTime(newTime) {
        time = newTime;
      },
      advanceTime(milliseconds) {
        time += milliseconds;
      },
    },
    ids: {
      createId() {
        idCount += 1;
        return `${idPrefix}-${String(idCount).padStart(UUID_LENGTH - idPrefix.length - 1, '0')}`;
      },
    },
  };
}
