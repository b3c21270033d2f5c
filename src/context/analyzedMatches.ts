import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

import {
  loadAnalyzedMatches,
  type AnalyzedMatches,
  type LoadProgress,
} from 'operations/seasonReport';

import {useStoredQuery} from './queries';

export interface AnalyzedMatchesLoad {
  query: UseQueryResult<AnalyzedMatches>;
  /** Null until the load has taken longer than one time slice. */
  progress: LoadProgress | null;
}

/** The season's final matches, or the matches in `matchIds` whatever their status. */
export function useAnalyzedMatches(
  seasonId: string,
  matchIds?: readonly string[],
): AnalyzedMatchesLoad {
  const [progress, setProgress] = useState<LoadProgress | null>(null);
  const query = useStoredQuery(
    ['analyzedMatches', seasonId, matchIds],
    (runtime, {signal}) =>
      loadAnalyzedMatches(runtime, seasonId, {
        matchIds,
        onProgress: setProgress,
        signal,
      }),
    // Structural sharing would walk every touch of the season on each refetch.
    {structuralSharing: false},
  );
  return {query, progress};
}
