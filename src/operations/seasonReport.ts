import type {MatchSummary} from 'types/match';
import type {MatchListItem} from 'repositories';
import {foldMatch} from 'rules/foldMatch';
import {analyzeMatch, type AnalyzedMatch} from 'stats/analyzeMatch';

import type {Runtime} from './runtime';
import {mapInTimeSlices, type ProgressListener} from './timeSlices';

export interface AnalyzedMatches {
  /** Oldest first. */
  matches: AnalyzedMatch[];
  /** Left out of `matches` because loading, folding or analyzing them threw. */
  unreadableMatches: MatchSummary[];
}

interface LoadOptions {
  /** Loads these matches of the season, whatever their status, instead of its final matches. */
  matchIds?: readonly string[];
  /** Called only at a yield, so never for a load that fits in one time slice. */
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

type MatchCache = Map<string, {revision: number; match: AnalyzedMatch}>;

const seasonCaches = new WeakMap<
  Runtime,
  {seasonId: string; matchCache: MatchCache}
>();

/** One season is cached at a time, so opening another releases the previous one. */
function openMatchCache(runtime: Runtime, seasonId: string): MatchCache {
  const seasonCache = seasonCaches.get(runtime);
  if (seasonCache?.seasonId === seasonId) {
    return seasonCache.matchCache;
  }
  const matchCache: MatchCache = new Map();
  seasonCaches.set(runtime, {seasonId, matchCache});
  return matchCache;
}

async function listRequestedMatches(
  {repository}: Runtime,
  seasonId: string,
  matchIds: readonly string[] | undefined,
): Promise<MatchListItem[]> {
  if (matchIds === undefined) {
    return repository.finalMatches(seasonId);
  }
  const requestedIds = new Set(matchIds);
  const listItems = await repository.listMatches(seasonId);
  return listItems.filter(({id}) => requestedIds.has(id)).reverse();
}

async function loadAnalyzedMatch(
  {repository, recorders, writeQueue}: Runtime,
  matchCache: MatchCache,
  {id, revision}: MatchListItem,
): Promise<AnalyzedMatch> {
  // While writes are pending, an open recorder can be ahead of the stored revision.
  const recorder = recorders.findRecorder(id);
  if (recorder && !writeQueue.isEmpty()) {
    return analyzeMatch(recorder.getState());
  }
  const cacheEntry = matchCache.get(id);
  if (cacheEntry?.revision === revision) {
    return cacheEntry.match;
  }
  const match = analyzeMatch(foldMatch(await repository.loadMatchLog(id)));
  matchCache.set(id, {revision, match});
  return match;
}

/** Loads the season's final matches, or `matchIds`, for `buildSeasonReport`. Unchanged matches come from the cache. */
export async function loadAnalyzedMatches(
  runtime: Runtime,
  seasonId: string,
  {matchIds, onProgress, signal}: LoadOptions = {},
): Promise<AnalyzedMatches> {
  const matchCache = openMatchCache(runtime, seasonId);
  const listItems = await listRequestedMatches(runtime, seasonId, matchIds);
  const result: AnalyzedMatches = {matches: [], unreadableMatches: []};
  await mapInTimeSlices(
    listItems,
    async listItem => {
      if (signal?.aborted) {
        throw new Error(`Loading was aborted for seasonId=${seasonId}`);
      }
      try {
        result.matches.push(
          await loadAnalyzedMatch(runtime, matchCache, listItem),
        );
      } catch {
        result.unreadableMatches.push(listItem);
      }
    },
    {clock: runtime.clock, onProgress},
  );
  return result;
}
