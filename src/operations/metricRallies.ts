import type {Match} from 'types/match';
import type {AnalyzedRally} from 'stats/analyzeMatch';
import {findMetricRallies, type Metric} from 'stats/metrics';

import type {Runtime} from './runtime';
import {loadAnalyzedMatches} from './seasonReport';
import {mapInTimeSlices} from './timeSlices';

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
  const ralliesByMatch = await mapInTimeSlices(
    matches,
    ({state, sets}) => {
      const requestedSets = sets.filter(
        set => setIndex === undefined || set.state.log.index === setIndex,
      );
      return findMetricRallies(requestedSets, metric).map(rally => ({
        match: state.log.match,
        rally,
      }));
    },
    runtime,
  );
  return ralliesByMatch.flat();
}
