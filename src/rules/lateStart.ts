import type {Match, TeamCounts} from 'types/match';
import type {Team} from 'types/rally';

import {
  countSetsWon,
  findSetWinner,
  getSetScoring,
  isMatchDecided,
} from './scoring';

export interface SkippedSet {
  winner: Team;
  /** Null when only the winner is known. */
  score: TeamCounts | null;
}

/** What was played before recording began. */
export interface LateStart {
  skippedSets: SkippedSet[];
  /** Null when the first recorded set has not begun. */
  score: TeamCounts | null;
}

export type LateStartFault = 'matchDecided' | 'setDecided';

export function findLeader({us, them}: TeamCounts): Team | null {
  if (us === them) {
    return null;
  }
  return us > them ? 'us' : 'them';
}

/** Checks that `lateStart` leaves a set to record. */
export function checkLateStart(
  match: Pick<Match, 'bestOf' | 'format'>,
  {skippedSets, score}: LateStart,
): LateStartFault | null {
  if (isMatchDecided(match, countSetsWon(skippedSets), skippedSets.length)) {
    return 'matchDecided';
  }
  const winner =
    score &&
    findSetWinner(
      {usScore: score.us, themScore: score.them},
      getSetScoring(match, skippedSets.length),
    );
  return winner === null ? null : 'setDecided';
}
