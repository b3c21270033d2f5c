import type {Match} from 'types/match';
import type {AnalyzedRally} from 'stats/countRally';
import {findMetricRallies, type Metric} from 'stats/metrics';

import type {Runtime} from './runtime';
import {loadAnalyzedMatches, TIME_SLICE_MS} from './seasonReport';

export interface MetricRallyRequest {
  seasonId: string;
  matchIds: readonly string[];
  /** Narrows the search to one set. */
  setIndex?: number;
  metric: Metric;
}

export interface MatchRally {
  match: Match;
  rally: AnalyzedRally;
}

/** The rallies behind one number of a report, oldest first. A long search yields between matches. */
export async function loadMetricRallies(
  runtime: Runtime,
  {seasonId, matchIds, setIndex, metric}: MetricRallyRequest,
): Promise<MatchRally[]> {
  const {matches} = await loadAnalyzedMatches(runtime, seasonId, {matchIds});
  const matchRallies: MatchRally[] = [];
  let sliceStartTime = runtime.clock.getTime();
  for (const {state, sets} of matches) {
    if (Math.abs(runtime.clock.getTime() - sliceStartTime) >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = runtime.clock.getTime();
    }
    const requestedSets = sets.filter(
      set => setIndex === undefined || set.state.log.index === setIndex,
    );
    for (const rally of findMetricRallies(requestedSets, metric)) {
      matchRallies.push({match: state.log.match, rally});
    }
  }
  return matchRallies;
}
