import type {MatchRules} from 'types/match';
import {
  IMPLIED_SERVER_ID,
  OPPONENT_ID,
  UNKNOWN_PLAYER_ID,
  type Rally,
} from 'types/rally';
import type {SetLog} from 'types/set';
import type {SetSnapshot} from 'types/state';

import {applyLiberoServe, mayLiberoServe} from './libero';
import {getPlayerInZone, getSlotInZone, SERVING_ZONE} from './rotation';

export function listEligibleServerIds(
  snapshot: SetSnapshot,
  set: SetLog,
  rules: MatchRules,
): string[] {
  const playerId = getPlayerInZone(
    snapshot.lineup,
    snapshot.rotation,
    SERVING_ZONE,
  );
  return mayLiberoServe(snapshot, rules)
    ? [playerId].concat(set.liberoIds)
    : [playerId];
}

/** True when the rally's first tap is its serve; otherwise the serve is implied. */
export function isServeTapped(
  rally: Rally,
  eligibleServerIds: readonly string[],
): boolean {
  const {touches, outcome} = rally;
  const firstTouch = touches[0];
  if (firstTouch === undefined) {
    return false;
  }
  const {playerId, override} = firstTouch;
  const isByServingTeam =
    (playerId === OPPONENT_ID) === (rally.servingTeam === 'them');
  if (!isByServingTeam) {
    return false;
  }
  if (override !== null) {
    return override === 'serve';
  }
  if (
    playerId === IMPLIED_SERVER_ID ||
    outcome === 'ace' ||
    outcome === 'serveError'
  ) {
    return true;
  }
  if (rally.endingOnly) {
    // The tap is the rally's last touch, which is the serve only if the serve ended it.
    return (
      (outcome === 'error' || outcome === null) &&
      eligibleServerIds.includes(playerId)
    );
  }
  if (playerId === UNKNOWN_PLAYER_ID) {
    return (touches[1]?.playerId ?? OPPONENT_ID) === OPPONENT_ID;
  }
  return playerId === OPPONENT_ID || eligibleServerIds.includes(playerId);
}

/** Remembers whether a libero or the regular player took a tapped serve of ours. */
export function applyTappedServe(
  snapshot: SetSnapshot,
  rally: Rally,
  set: SetLog,
  rules: MatchRules,
): SetSnapshot {
  const serverId = rally.touches[0]?.playerId;
  if (
    serverId === undefined ||
    rally.servingTeam === 'them' ||
    !mayLiberoServe(snapshot, rules) ||
    !isServeTapped(rally, listEligibleServerIds(snapshot, set, rules))
  ) {
    return snapshot;
  }
  if (snapshot.lineup.includes(serverId)) {
    const isLiberoSlot =
      snapshot.liberoServingSlot ===
      getSlotInZone(snapshot.rotation, SERVING_ZONE);
    return isLiberoSlot ? {...snapshot, liberoHoldsServe: false} : snapshot;
  }
  return set.liberoIds.includes(serverId)
    ? applyLiberoServe(snapshot, serverId)
    : snapshot;
}

/** The snapshot with the serve and rotation that the rally really had. They differ only after an edit. */
export function alignWithRally(
  snapshot: SetSnapshot,
  {servingTeam, rotation}: Rally,
): SetSnapshot {
  const isAligned =
    snapshot.servingTeam === servingTeam && snapshot.rotation === rotation;
  return isAligned ? snapshot : {...snapshot, servingTeam, rotation};
}
