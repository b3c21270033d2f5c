import type {Match, MatchLog, MatchStatus, TeamCounts} from 'types/match';
import type {MatchState, SetState} from 'types/state';

import {foldSet} from './foldSet';
import {countSetsWon, isMatchDecided} from './scoring';

function getMatchStatus(
  match: Match,
  sets: SetState[],
  setsWon: TeamCounts,
): MatchStatus {
  const lastSet = sets.at(-1);
  if (lastSet === undefined) {
    return 'setup';
  }
  const isDecided =
    lastSet.status === 'final' && isMatchDecided(match, setsWon, sets.length);
  return isDecided || match.endedManually ? 'final' : 'live';
}

/**
 * Derives a match's state from its log. Sets and events that are unchanged
 * since `previous` are reused, so a tap costs the same in set 5 as in set 1.
 */
export function foldMatch(log: MatchLog, previous?: MatchState): MatchState {
  const reusableSets = previous?.log.match === log.match ? previous.sets : [];
  const sets = log.sets.map((set, index) => {
    const reusableSet = reusableSets[index];
    return reusableSet?.log === set
      ? reusableSet
      : foldSet(set, log.match, reusableSet);
  });
  const setsWon = countSetsWon(sets);
  return {log, sets, setsWon, status: getMatchStatus(log.match, sets, setsWon)};
}
