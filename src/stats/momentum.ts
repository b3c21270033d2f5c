import type {TeamCounts} from 'types/match';
import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {hasSameScore} from 'rules/sameScore';

import type {AnalyzedSet} from './analyzeMatch';
import {
  listScoredPoints,
  splitIntoRuns,
  splitIntoSequences,
  type ScoredPoint,
} from './scoredPoints';
import {POINT_CAUSES, type PointCause} from './totals';

const MIN_RUN_LENGTH = 3;
const RECENT_POINT_COUNT = 7;

/** Consecutive points of a set: a run by one team or, failing that, the latest few. */
export interface Momentum {
  isRun: boolean;
  /** The score and rotation before the first of the points. */
  start: SetSnapshot;
  points: TeamCounts;
  /** The team that won more of the points; the opponent on a tie. */
  leadingTeam: Team;
  /** How `leadingTeam` won its points, most frequent first. */
  causes: {cause: PointCause; count: number}[];
}

function summarizePoints(
  points: readonly ScoredPoint[],
  isRun: boolean,
): Momentum | null {
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    return null;
  }
  const usCount = points.filter(({team}) => team === 'us').length;
  const themCount = points.length - usCount;
  const leadingTeam = usCount > themCount ? 'us' : 'them';
  const causes = POINT_CAUSES.map(cause => ({
    cause,
    count: points.filter(
      point => point.team === leadingTeam && point.cause === cause,
    ).length,
  }));
  return {
    isRun,
    start: firstPoint.before,
    points: {us: usCount, them: themCount},
    leadingTeam,
    causes: causes
      .filter(({count}) => count > 0)
      .sort((left, right) => right.count - left.count),
  };
}

/**
 * The current run of a live set or the longest run of a finished one. Null before
 * the first point, and in a live set straight after a score adjustment.
 */
export function findMomentum(set: AnalyzedSet): Momentum | null {
  const points = listScoredPoints(set);
  const lastPoint = points.at(-1);
  const streaks = splitIntoRuns(points);
  if (set.state.status === 'final') {
    streaks.sort((left, right) => left.length - right.length);
  } else if (lastPoint && !hasSameScore(lastPoint.after, set.state.current)) {
    return null;
  }
  const streak = streaks.at(-1) ?? [];
  if (streak.length >= MIN_RUN_LENGTH) {
    return summarizePoints(streak, true);
  }
  const latestPoints = splitIntoSequences(points, () => true).at(-1) ?? [];
  return summarizePoints(latestPoints.slice(-RECENT_POINT_COUNT), false);
}
