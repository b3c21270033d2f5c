import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

import {
  loadAnalyzedMatches,
  type AnalyzedMatches,
} from 'operations/seasonReport';
import type {Progress} from 'operations/timeSlices';

import {useStoredQuery} from './queries';

export interface AnalyzedMatchesLoad {
  query: UseQueryResult<AnalyzedMatches>;
  /** Null until the load has taken longer than one time slice. */
  progress: Progress | null;
}

/** Keeps the identity of `matches`, so that returning to a report does not build it again. */
function reuseUnchangedMatches(
  previous: AnalyzedMatches | undefined,
  next: AnalyzedMatches,
): AnalyzedMatches {
  return previous?.matches.length === next.matches.length &&
    previous.matches.every((match, index) => match === next.matches[index])
    ? {...next, matches: previous.matches}
    : next;
}

/** The season's final matches, or the matches in `matchIds` whatever their status. */
export function useAnalyzedMatches(
  seasonId: string,
  matchIds?: readonly string[],
): AnalyzedMatchesLoad {
  const [progress, setProgress] = useState<Progress | null>(null);
  const query = useStoredQuery(
    ['analyzedMatches', seasonId, matchIds],
    (runtime, {signal}) =>
      loadAnalyzedMatches(runtime, seasonId, {
        matchIds,
        onProgress: setProgress,
        signal,
      }),
    // The default structural sharing would walk every touch of the season on each refetch.
    {
      structuralSharing: (previous, next) =>
        reuseUnchangedMatches(
          previous as AnalyzedMatches | undefined,
          next as AnalyzedMatches,
        ),
    },
  );
  return {query, progress};
}
