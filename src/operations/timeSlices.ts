import type {Clock} from 'services/system';

/** How long a task may hold the JavaScript thread before it yields. */
export const TIME_SLICE_MS = 30;

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Maps `items` in order, yielding to taps and rendering, and reporting progress, after each time slice. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  {clock, onProgress}: {clock: Clock; onProgress?: ProgressListener},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = clock.getTime();
  for (const item of items) {
    // The device's clock can be set back, hence the absolute value.
    if (Math.abs(clock.getTime() - sliceStartTime) >= TIME_SLICE_MS) {
      onProgress?.({completedCount: results.length, totalCount: items.length});
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = clock.getTime();
    }
    results.push(await mapItem(item));
  }
  return results;
}
