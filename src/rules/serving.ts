import type {MatchRules} from 'types/match';
import {
  IMPLIED_SERVER_ID,
  OPPONENT_ID,
  UNKNOWN_PLAYER_ID,
  type Rally,
  type Touch,
} from 'types/rally';
import type {SetLog} from 'types/set';
import type {SetSnapshot} from 'types/state';

import {listAvailableLiberoIds} from './availablePlayers';
import {applyLiberoServe, getServerId, mayLiberoServe} from './libero';
import {getPlayerInZone, getSlotInZone, SERVING_ZONE} from './rotation';
import {updateSnapshot} from './snapshot';

/** The players on whom the rally's first tap is our serve. */
export function listEligibleServerIds(
  snapshot: SetSnapshot,
  {endingOnly}: Rally,
  set: SetLog,
  rules: MatchRules,
): string[] {
  // An endings-only tap is a rally's last touch, so it is no evidence of a different server.
  if (endingOnly) {
    return [getServerId(snapshot)];
  }
  const playerId = getPlayerInZone(
    snapshot.lineup,
    snapshot.rotation,
    SERVING_ZONE,
  );
  return mayLiberoServe(snapshot, rules)
    ? [playerId, ...listAvailableLiberoIds(snapshot, set)]
    : [playerId];
}

function isByServingTeam({servingTeam}: Rally, {playerId}: Touch): boolean {
  return (playerId === OPPONENT_ID) === (servingTeam === 'them');
}

/** True when the rally's first tap is its serve; otherwise the serve is implied. */
export function isServeTapped(
  rally: Rally,
  eligibleServerIds: readonly string[],
): boolean {
  const {touches, outcome} = rally;
  const firstTouch = touches[0];
  if (firstTouch === undefined || !isByServingTeam(rally, firstTouch)) {
    return false;
  }
  const {playerId, override} = firstTouch;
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
  const isByServer =
    playerId === OPPONENT_ID || eligibleServerIds.includes(playerId);
  if (!rally.endingOnly && playerId !== UNKNOWN_PLAYER_ID) {
    return isByServer;
  }
  const secondTouch = touches[1];
  const isAnswered =
    secondTouch !== undefined && !isByServingTeam(rally, secondTouch);
  if (rally.endingOnly) {
    // A lone tap is the rally's last touch, which is the serve only if the serve ended it.
    const mayEndOnOurServe =
      secondTouch === undefined &&
      playerId !== OPPONENT_ID &&
      (outcome === 'error' || outcome === null);
    return isByServer && (isAnswered || mayEndOnOurServe);
  }
  return secondTouch === undefined || isAnswered;
}

/** Remembers whether a libero or the regular player took a tapped serve of ours. */
export function applyTappedServe(
  snapshot: SetSnapshot,
  rally: Rally,
  set: SetLog,
  rules: MatchRules,
): SetSnapshot {
  if (rally.servingTeam === 'them' || !mayLiberoServe(snapshot, rules)) {
    return snapshot;
  }
  const serverId = rally.touches[0]?.playerId;
  if (
    serverId === undefined ||
    !isServeTapped(rally, listEligibleServerIds(snapshot, rally, set, rules))
  ) {
    return snapshot;
  }
  if (snapshot.lineup.includes(serverId)) {
    const isLiberoSlot =
      snapshot.liberoServingSlot ===
      getSlotInZone(snapshot.rotation, SERVING_ZONE);
    return isLiberoSlot
      ? updateSnapshot(snapshot, {liberoHoldsServe: false})
      : snapshot;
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
  return isAligned
    ? snapshot
    : updateSnapshot(snapshot, {servingTeam, rotation});
}
