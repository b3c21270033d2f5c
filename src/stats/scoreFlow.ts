import type {Team} from 'types/rally';
import type {SetSnapshot, SetState} from 'types/state';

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

function hasSameScore(left: SetSnapshot, right: SetSnapshot): boolean {
  return left.usScore === right.usScore && left.themScore === right.themScore;
}

/** A score adjustment hides points of unknown order, so no run continues across one. */
function listRuns({entries}: SetState): ScoringRun[] {
  const runs: ScoringRun[] = [];
  for (const {event, before, after} of entries) {
    const team = 'pointTo' in event ? event.pointTo : null;
    const run = runs.at(-1);
    if (run?.team === team && hasSameScore(run.end, before)) {
      run.end = after;
      run.eventIds.push(event.id);
    } else if (team !== null) {
      runs.push({team, start: before, end: after, eventIds: [event.id]});
    }
  }
  return runs;
}

export function buildScoreFlow(set: SetState): ScoreFlow {
  const scoringEntries = set.entries.filter(
    ({before, after}) => !hasSameScore(before, after),
  );
  const start = scoringEntries[0]?.before ?? set.current;
  return {
    set,
    points: [start, ...scoringEntries.map(({after}) => after)].map(
      getFlowPoint,
    ),
    runs: listRuns(set).filter(
      ({eventIds}) => eventIds.length >= MIN_HIGHLIGHTED_RUN_LENGTH,
    ),
    timeouts: set.entries.flatMap(({event, before}) =>
      event.type === 'timeout'
        ? [{...getFlowPoint(before), team: event.team}]
        : [],
    ),
  };
}
