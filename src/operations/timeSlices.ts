import type {Clock} from 'services/system';

/** How long a task may hold the JavaScript thread before it yields. */
export const TIME_SLICE_MS = 30;
/** Each progress report costs a render, which delays the task. */
export const PROGRESS_INTERVAL_MS = 200;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** The device's clock can be set back, hence the absolute value. */
function getElapsedMs(clock: Clock, startTime: number): number {
  return Math.abs(clock.getTime() - startTime);
}

/** Maps `items` in order, yielding to taps and rendering after each time slice. Progress starts at the first yield. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  {clock, onProgress}: {clock: Clock; onProgress?: ProgressListener},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = clock.getTime();
  let lastProgressTime = -Infinity;
  for (const item of items) {
    if (getElapsedMs(clock, sliceStartTime) >= TIME_SLICE_MS) {
      if (getElapsedMs(clock, lastProgressTime) >= PROGRESS_INTERVAL_MS) {
        onProgress?.({
          completedCount: results.length,
          totalCount: items.length,
        });
        lastProgressTime = clock.getTime();
      }
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = clock.getTime();
    }
    results.push(await mapItem(item));
  }
  return results;
}
