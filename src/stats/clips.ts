import type {AnalyzedRally, AnalyzedSet} from './analyzeMatch';

/** A rally recorded with a single tap has no duration of its own. */
const MIN_CLIP_MS = 4000;

export interface Clip extends AnalyzedRally {
  startMs: number;
  endMs: number;
}

export function convertSecondsToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}

/** The scored rallies that have a time code, in video order. */
export function listClips(sets: readonly AnalyzedSet[]): Clip[] {
  return sets
    .flatMap(({rallies}) => rallies)
    .flatMap(rally => {
      const {videoSeconds, pointTo, durationMs} = rally.entry.event;
      if (videoSeconds === null || pointTo === null) {
        return [];
      }
      const startMs = convertSecondsToMs(videoSeconds);
      return [
        {...rally, startMs, endMs: startMs + Math.max(durationMs, MIN_CLIP_MS)},
      ];
    })
    .sort((left, right) => left.startMs - right.startMs);
}

/** The first set that starts before an earlier set's last rally, which one video cannot hold. */
export function findOverlappingSet(
  sets: readonly AnalyzedSet[],
): AnalyzedSet | undefined {
  return sets.find((set, index) => {
    const [firstClip] = listClips([set]);
    const previousClip = listClips(sets.slice(0, index)).at(-1);
    return (
      firstClip && previousClip && firstClip.startMs < previousClip.startMs
    );
  });
}

/** The rallies that can be lined up with a video. One inserted afterwards has no time of day. */
export function listTappedRallies({rallies}: AnalyzedSet): AnalyzedRally[] {
  return rallies.filter(({entry}) => entry.event.startedAt !== null);
}
