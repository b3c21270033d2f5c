import type {SetSnapshot} from 'types/state';

/** Every point copies a snapshot. Named fields are several times faster than a spread where there is no JIT. */
export function copySnapshot(snapshot: SetSnapshot): SetSnapshot {
  return {
    usScore: snapshot.usScore,
    themScore: snapshot.themScore,
    servingTeam: snapshot.servingTeam,
    rotation: snapshot.rotation,
    lineup: snapshot.lineup,
    activeLiberoId: snapshot.activeLiberoId,
    liberoForIds: snapshot.liberoForIds,
    liberoServingSlot: snapshot.liberoServingSlot,
    liberoHoldsServe: snapshot.liberoHoldsServe,
    substitutions: snapshot.substitutions,
    timeoutCounts: snapshot.timeoutCounts,
    ourSide: snapshot.ourSide,
    rallySeq: snapshot.rallySeq,
  };
}

/** Use this instead of a spread, which gives its copy a different hidden class and so slows every reader of snapshots. */
export function updateSnapshot(
  snapshot: SetSnapshot,
  changes: Partial<SetSnapshot>,
): SetSnapshot {
  return Object.assign(copySnapshot(snapshot), changes);
}
