import type {MatchRules} from 'types/match';
import {TEAMS, type Team} from 'types/rally';
import type {LogEntry, RallyEntry, SetSnapshot, SetState} from 'types/state';
import {findReplacedPlayerId} from 'rules/libero';
import {analyzeRallyEntries} from 'rules/rally/analyzeRally';
import {getTeamScore} from 'rules/scoring';
import {isRallyEntry} from 'rules/selectors';

import {countRallies} from './countRallies';
import {createPlayerCounts} from './playerCounts';
import {createTotals, type Totals} from './totals';

export interface CountableSet {
  state: SetState;
  /** True when the set counts toward sets played. */
  isPlayed: boolean;
}

function hasLiberoPlayed(
  {entries, current}: SetState,
  liberoId: string,
): boolean {
  const isOnCourt = (snapshot: SetSnapshot): boolean =>
    snapshot.activeLiberoId === liberoId &&
    findReplacedPlayerId(snapshot) !== null;
  return (
    isOnCourt(current) ||
    entries.some(
      ({event, before}) =>
        isOnCourt(before) ||
        (event.type === 'rally' &&
          event.touches.some(({playerId}) => playerId === liberoId)),
    )
  );
}

function countSetPlayed(totals: Totals, set: SetState): void {
  const playerIds = new Set([
    ...set.log.lineup,
    ...set.current.substitutions.map(({inId}) => inId),
    ...set.log.liberoIds.filter(liberoId => hasLiberoPlayed(set, liberoId)),
  ]);
  totals.setCount += 1;
  playerIds.forEach(playerId => {
    const counts = (totals.players[playerId] ??= createPlayerCounts());
    counts.setsPlayed += 1;
  });
}

function countPointsWithoutRally({points}: Totals, entry: LogEntry): void {
  const {event} = entry;
  if (event.type === 'barePoint' && event.cause === 'penalty') {
    points[event.pointTo].penalty += 1;
  } else if (event.type === 'scoreAdjustment') {
    for (const team of TEAMS) {
      const scoreChange =
        getTeamScore(entry.after, team) - getTeamScore(entry.before, team);
      points[team].removed += Math.min(0, scoreChange);
    }
  }
}

/** Call after every other part is counted: whatever they leave of the score is unrecorded. */
function getUnrecordedPointCount(
  {points}: Totals,
  sets: readonly CountableSet[],
  team: Team,
): number {
  const score = sets.reduce(
    (sum, {state}) => sum + getTeamScore(state.current, team),
    0,
  );
  return (
    score - Object.values(points[team]).reduce((sum, count) => sum + count, 0)
  );
}

/** The totals of one set, or of all of a match's sets. */
export function countSets(
  sets: readonly CountableSet[],
  rules: MatchRules,
): Totals {
  const totals = createTotals();
  for (const {state, isPlayed} of sets) {
    const rallyEntries: RallyEntry[] = [];
    state.entries.forEach(entry => {
      if (isRallyEntry(entry)) {
        rallyEntries.push(entry);
      } else {
        countPointsWithoutRally(totals, entry);
      }
    });
    countRallies(totals, analyzeRallyEntries(rallyEntries, state.log, rules));
    if (isPlayed) {
      countSetPlayed(totals, state);
    }
  }
  for (const team of TEAMS) {
    totals.points[team].unrecorded = getUnrecordedPointCount(
      totals,
      sets,
      team,
    );
  }
  return totals;
}
