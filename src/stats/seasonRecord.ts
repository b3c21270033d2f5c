import type {MatchResult, TeamCounts} from 'types/match';
import {getMatchResult} from 'rules/scoring';

import type {AnalyzedMatch} from './analyzeMatch';

export interface SeasonRecord {
  results: Record<MatchResult, number>;
  setsWon: TeamCounts;
  scrimmageCount: number;
}

export function buildSeasonRecord(
  matches: readonly AnalyzedMatch[],
): SeasonRecord {
  const record: SeasonRecord = {
    results: {win: 0, loss: 0, draw: 0},
    setsWon: {us: 0, them: 0},
    scrimmageCount: 0,
  };
  for (const {state} of matches) {
    record.results[getMatchResult(state.setsWon)] += 1;
    record.setsWon.us += state.setsWon.us;
    record.setsWon.them += state.setsWon.them;
    record.scrimmageCount += state.log.match.scrimmage ? 1 : 0;
  }
  return record;
}
