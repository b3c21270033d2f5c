import type {LiberoChange, Substitution} from 'types/events';
import type {MatchRules} from 'types/match';
import type {Refusal} from 'types/refusal';
import type {SetSnapshot} from 'types/state';

import {
  getPlayerInZone,
  getSlotInZone,
  getZoneOfSlot,
  isFrontRowZone,
  SERVING_ZONE,
} from './rotation';
import {updateSnapshot} from './snapshot';

/** True when a libero may serve from the slot that is now in zone 1. */
export function mayLiberoServe(
  snapshot: SetSnapshot,
  rules: MatchRules,
): boolean {
  const {liberoServingSlot, rotation} = snapshot;
  return (
    rules.liberoServes &&
    (liberoServingSlot === null ||
      liberoServingSlot === getSlotInZone(rotation, SERVING_ZONE))
  );
}

/** Who serves for us in the snapshot's rotation: whoever last served from that slot and is still in it. */
export function getServerId(snapshot: SetSnapshot): string {
  const {
    activeLiberoId,
    liberoHoldsServe,
    liberoServingSlot,
    lineup,
    rotation,
  } = snapshot;
  if (
    activeLiberoId !== null &&
    liberoHoldsServe &&
    liberoServingSlot === getSlotInZone(rotation, SERVING_ZONE)
  ) {
    return activeLiberoId;
  }
  return getPlayerInZone(lineup, rotation, SERVING_ZONE);
}

function isInBackRow(
  {lineup, rotation}: SetSnapshot,
  playerId: string,
): boolean {
  const slot = lineup.indexOf(playerId);
  return slot >= 0 && !isFrontRowZone(getZoneOfSlot(rotation, slot));
}

function isDueToServe(snapshot: SetSnapshot, playerId: string): boolean {
  return (
    snapshot.servingTeam === 'us' &&
    playerId ===
      getPlayerInZone(snapshot.lineup, snapshot.rotation, SERVING_ZONE)
  );
}

/**
 * The player whom the libero is replacing, or null while the libero is off court.
 * Being derived from the rotation, the entries and exits need no events.
 */
export function findReplacedPlayerId(snapshot: SetSnapshot): string | null {
  if (snapshot.activeLiberoId === null) {
    return null;
  }
  const serverId = snapshot.servingTeam === 'us' ? getServerId(snapshot) : null;
  return (
    snapshot.liberoForIds.find(
      playerId => playerId !== serverId && isInBackRow(snapshot, playerId),
    ) ?? null
  );
}

/** Who stands in `zone`: the line-up's player, or the libero who is replacing that player. */
export function getZoneOccupantId(snapshot: SetSnapshot, zone: number): string {
  if (zone === SERVING_ZONE && snapshot.servingTeam === 'us') {
    return getServerId(snapshot);
  }
  const {activeLiberoId, lineup, rotation} = snapshot;
  const playerId = getPlayerInZone(lineup, rotation, zone);
  return activeLiberoId !== null && playerId === findReplacedPlayerId(snapshot)
    ? activeLiberoId
    : playerId;
}

export function checkLiberoReplacement(
  snapshot: SetSnapshot,
  rules: MatchRules,
  playerId: string,
): Refusal | null {
  if (!isInBackRow(snapshot, playerId)) {
    return 'liberoBackRowOnly';
  }
  if (isDueToServe(snapshot, playerId) && !mayLiberoServe(snapshot, rules)) {
    return rules.liberoServes ? 'liberoServingSlot' : 'liberoCannotServe';
  }
  return null;
}

/**
 * The `liberoForIds` that result from putting the libero in for `playerId`, or from
 * taking the libero off (null). Players now in the front row or on the bench stay listed.
 */
export function learnLiberoForIds(
  snapshot: SetSnapshot,
  playerId: string | null,
): string[] {
  const retainedIds = snapshot.liberoForIds.filter(
    id => !isInBackRow(snapshot, id),
  );
  return playerId === null ? retainedIds : [playerId, ...retainedIds];
}

/** A front-row substitute is replaced by the libero in turn. One who enters the back row is there to play it. */
export function inheritLiberoForIds(
  snapshot: SetSnapshot,
  {outId, inId}: Substitution,
): readonly string[] {
  const {liberoForIds} = snapshot;
  const isInherited =
    liberoForIds.includes(outId) &&
    !liberoForIds.includes(inId) &&
    !isInBackRow(snapshot, outId);
  return isInherited ? [...liberoForIds, inId] : liberoForIds;
}

export function applyLiberoChange(
  snapshot: SetSnapshot,
  change: LiberoChange,
  rules: MatchRules,
): SetSnapshot {
  const {liberoId, liberoForIds, replacedId} = change;
  const changed = updateSnapshot(snapshot, {
    activeLiberoId: liberoId,
    liberoForIds,
  });
  if (
    replacedId !== null &&
    isDueToServe(snapshot, replacedId) &&
    mayLiberoServe(snapshot, rules)
  ) {
    return applyLiberoServe(changed, liberoId);
  }
  const keepsServingSlot = liberoForIds.some(
    id => snapshot.lineup.indexOf(id) === snapshot.liberoServingSlot,
  );
  return updateSnapshot(changed, {
    liberoHoldsServe: snapshot.liberoHoldsServe && keepsServingSlot,
  });
}

/** A libero's serve fixes the serving slot and shows who is replaced. */
export function applyLiberoServe(
  snapshot: SetSnapshot,
  liberoId: string,
): SetSnapshot {
  const replacedId = getPlayerInZone(
    snapshot.lineup,
    snapshot.rotation,
    SERVING_ZONE,
  );
  return updateSnapshot(snapshot, {
    activeLiberoId: liberoId,
    liberoForIds: [
      replacedId,
      ...snapshot.liberoForIds.filter(id => id !== replacedId),
    ],
    liberoServingSlot: getSlotInZone(snapshot.rotation, SERVING_ZONE),
    liberoHoldsServe: true,
  });
}
