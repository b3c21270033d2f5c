import type {Team} from 'types/rally';
import type {SetSnapshot, SetState} from 'types/state';
import {hasSameScore} from 'rules/sameScore';

import type {AnalyzedSet} from './analyzeMatch';
import {listScoredPoints, splitIntoRuns} from './scoredPoints';

export const MIN_HIGHLIGHTED_RUN_LENGTH = 4;

/** A position in a set's score flow. */
export interface FlowPoint {
  /** The sum of both scores. */
  pointCount: number;
  /** Our score minus theirs. */
  lead: number;
}

export interface ScoringRun {
  team: Team;
  start: SetSnapshot;
  end: SetSnapshot;
  /** One event for each point of the run. */
  eventIds: string[];
}

export interface ScoreFlow {
  set: SetState;
  points: FlowPoint[];
  runs: ScoringRun[];
  timeouts: (FlowPoint & {team: Team})[];
}

export function getFlowPoint({usScore, themScore}: SetSnapshot): FlowPoint {
  return {pointCount: usScore + themScore, lead: usScore - themScore};
}

function listHighlightedRuns(set: AnalyzedSet): ScoringRun[] {
  return splitIntoRuns(listScoredPoints(set)).flatMap(points => {
    const firstPoint = points[0];
    const lastPoint = points.at(-1);
    if (
      !firstPoint ||
      !lastPoint ||
      points.length < MIN_HIGHLIGHTED_RUN_LENGTH
    ) {
      return [];
    }
    return {
      team: firstPoint.team,
      start: firstPoint.before,
      end: lastPoint.after,
      eventIds: points.map(({eventId}) => eventId),
    };
  });
}

export function buildScoreFlow(set: AnalyzedSet): ScoreFlow {
  const {entries, current} = set.state;
  const scoringEntries = entries.filter(
    ({before, after}) => !hasSameScore(before, after),
  );
  const start = scoringEntries[0]?.before ?? current;
  return {
    set: set.state,
    points: [start, ...scoringEntries.map(({after}) => after)].map(
      getFlowPoint,
    ),
    runs: listHighlightedRuns(set),
    timeouts: entries.flatMap(({event, before}) =>
      event.type === 'timeout'
        ? [{...getFlowPoint(before), team: event.team}]
        : [],
    ),
  };
}
