import type {Match, MatchResult, SetScoring, TeamCounts} from 'types/match';
import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';

import {getNextRotation} from './rotation';
import {copySnapshot} from './snapshot';

export const MAX_SCORE = 199;
const WINNING_MARGIN = 2;

type SetCountFormat = Pick<Match, 'bestOf' | 'format'>;
type Score = Pick<SetSnapshot, 'usScore' | 'themScore'>;

export function getOtherTeam(team: Team): Team {
  return team === 'us' ? 'them' : 'us';
}

export function getTeamScore(
  {usScore, themScore}: SetSnapshot,
  team: Team,
): number {
  return team === 'us' ? usScore : themScore;
}

function getMaxSetCount(match: SetCountFormat): number {
  return match.format.fixedSetCount ?? match.bestOf;
}

/** The last of an odd number of sets is the deciding one. A one-set match is played as a regular set. */
export function hasDecidingSet(setCount: number): boolean {
  return setCount > 1 && setCount % 2 === 1;
}

export function isDecidingSet(
  match: SetCountFormat,
  setIndex: number,
): boolean {
  const setCount = getMaxSetCount(match);
  return hasDecidingSet(setCount) && setIndex === setCount - 1;
}

export function getSetScoring(
  match: SetCountFormat,
  setIndex: number,
): SetScoring {
  return isDecidingSet(match, setIndex)
    ? match.format.decidingSet
    : match.format.regularSet;
}

export function isValidScore(score: number): boolean {
  return Number.isInteger(score) && score >= 0 && score <= MAX_SCORE;
}

export function findSetWinner(
  {usScore, themScore}: Score,
  {target, cap}: SetScoring,
): Team | null {
  const leadingScore = Math.max(usScore, themScore);
  const margin = Math.abs(usScore - themScore);
  const reachedTarget = leadingScore >= target && margin >= WINNING_MARGIN;
  const reachedCap = cap !== null && leadingScore >= cap && margin > 0;
  if (!reachedTarget && !reachedCap) {
    return null;
  }
  return usScore > themScore ? 'us' : 'them';
}

/** The winner scores and serves next; we rotate when we win on their serve. */
export function awardPoint(snapshot: SetSnapshot, winner: Team): SetSnapshot {
  const next = copySnapshot(snapshot);
  next.servingTeam = winner;
  if (winner === 'them') {
    next.themScore += 1;
    return next;
  }
  next.usScore += 1;
  if (snapshot.servingTeam === 'them') {
    next.rotation = getNextRotation(snapshot.rotation);
  }
  return next;
}

export function isMatchDecided(
  match: SetCountFormat,
  setsWon: TeamCounts,
  playedSetCount: number,
): boolean {
  const hasMajority =
    match.format.fixedSetCount === null &&
    Math.max(setsWon.us, setsWon.them) > match.bestOf / 2;
  return hasMajority || playedSetCount >= getMaxSetCount(match);
}

export function countSetsWon(
  sets: readonly {winner: Team | null}[],
): TeamCounts {
  return {
    us: sets.filter(set => set.winner === 'us').length,
    them: sets.filter(set => set.winner === 'them').length,
  };
}

export function getMatchResult(setsWon: TeamCounts): MatchResult {
  if (setsWon.us === setsWon.them) {
    return 'draw';
  }
  return setsWon.us > setsWon.them ? 'win' : 'loss';
}
