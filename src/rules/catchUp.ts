import type {SetScoring, TeamCounts} from 'types/match';
import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';

import {awardPoint, findSetWinner} from './scoring';

/** Appends points for `team`, or drops its latest ones, until it has `pointCount` of `pointWinners`. */
export function setMissedPointCount(
  pointWinners: readonly Team[],
  team: Team,
  pointCount: number,
): Team[] {
  const keptWinners: Team[] = [];
  let missingCount = Math.max(0, pointCount);
  for (const winner of pointWinners) {
    if (winner !== team) {
      keptWinners.push(winner);
    } else if (missingCount > 0) {
      keptWinners.push(winner);
      missingCount -= 1;
    }
  }
  return [...keptWinners, ...Array<Team>(missingCount).fill(team)];
}

export function applyMissedPoints(
  snapshot: SetSnapshot,
  pointWinners: readonly Team[],
): SetSnapshot {
  return pointWinners.reduce(awardPoint, snapshot);
}

/** 'pastSetEnd' is a score that play cannot reach, because the set would have ended sooner. */
export function classifyScore(
  score: TeamCounts,
  scoring: SetScoring,
): 'inPlay' | 'endsSet' | 'pastSetEnd' {
  const findWinner = ({us, them}: TeamCounts): Team | null =>
    findSetWinner({usScore: us, themScore: them}, scoring);
  const leader = score.us >= score.them ? 'us' : 'them';
  if (findWinner({...score, [leader]: score[leader] - 1}) !== null) {
    return 'pastSetEnd';
  }
  return findWinner(score) === null ? 'inPlay' : 'endsSet';
}
