import type {MatchRules} from 'types/match';
import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';

import {updateSnapshot} from './snapshot';

/** A timeout past the limit is recorded like any other; the screen asks first. */
export function countTimeoutsLeft(
  snapshot: SetSnapshot,
  rules: MatchRules,
  team: Team,
): number {
  return Math.max(0, rules.timeoutLimit - snapshot.timeoutCounts[team]);
}

export function applyTimeout(snapshot: SetSnapshot, team: Team): SetSnapshot {
  const {timeoutCounts} = snapshot;
  return updateSnapshot(snapshot, {
    timeoutCounts: {...timeoutCounts, [team]: timeoutCounts[team] + 1},
  });
}
