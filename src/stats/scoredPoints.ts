import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {hasSameScore} from 'rules/sameScore';

import type {AnalyzedSet} from './analyzeMatch';
import type {PointCause} from './totals';

export interface ScoredPoint {
  eventId: string;
  team: Team;
  cause: PointCause;
  before: SetSnapshot;
  after: SetSnapshot;
}

export function listScoredPoints({state, rallies}: AnalyzedSet): ScoredPoint[] {
  const causesByRallyId = new Map(
    rallies.map(({entry, analysis}) => [entry.event.id, analysis.cause]),
  );
  return state.entries.flatMap(({event, before, after}) => {
    const team = 'pointTo' in event ? event.pointTo : null;
    const cause =
      event.type === 'barePoint' ? event.cause : causesByRallyId.get(event.id);
    return team && cause
      ? [{eventId: event.id, team, cause, before, after}]
      : [];
  });
}

/** A score adjustment hides points of unknown order, so no sequence continues across one. */
export function splitIntoSequences(
  points: readonly ScoredPoint[],
  canContinue: (previous: ScoredPoint, next: ScoredPoint) => boolean,
): ScoredPoint[][] {
  const sequences: ScoredPoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (
      previous !== undefined &&
      hasSameScore(previous.after, point.before) &&
      canContinue(previous, point)
    ) {
      sequences.at(-1)?.push(point);
    } else {
      sequences.push([point]);
    }
  });
  return sequences;
}

export function splitIntoRuns(points: readonly ScoredPoint[]): ScoredPoint[][] {
  return splitIntoSequences(
    points,
    (previous, next) => previous.team === next.team,
  );
}
