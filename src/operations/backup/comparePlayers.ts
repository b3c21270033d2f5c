import {dequal} from 'dequal';

import type {VersionedPlayer} from 'types/backup';
import type {StoredPlayer} from 'repositories/backups';

import {
  compareVersions,
  type Comparison,
  type Relation,
} from './compareVersions';

export interface PlayerComparison extends Comparison {
  incoming: VersionedPlayer;
  stored: StoredPlayer | null;
}

export function listKnownIds({value, aliasIds}: VersionedPlayer): string[] {
  return [value.id, ...aliasIds];
}

function getRelation(
  incoming: VersionedPlayer,
  stored: StoredPlayer | null,
): Relation {
  if (stored === null) {
    return 'added';
  }
  return dequal({...incoming.value, id: stored.value.id}, stored.value)
    ? 'identical'
    : compareVersions(incoming.versionIds, stored);
}

/** Pairs players one to one: by id, or else by an alias that an earlier restore left. */
export function comparePlayers(
  incomingPlayers: readonly VersionedPlayer[],
  storedPlayers: readonly StoredPlayer[],
): PlayerComparison[] {
  const pairedIds = new Set(incomingPlayers.map(({value}) => value.id));
  return incomingPlayers.map(incoming => {
    const {id} = incoming.value;
    const knownIds = new Set(listKnownIds(incoming));
    const stored =
      storedPlayers.find(({value}) => value.id === id) ??
      storedPlayers.find(
        player =>
          !pairedIds.has(player.value.id) &&
          listKnownIds(player).some(knownId => knownIds.has(knownId)),
      ) ??
      null;
    if (stored) {
      pairedIds.add(stored.value.id);
    }
    return {id, relation: getRelation(incoming, stored), incoming, stored};
  });
}

/** From each player's id in the backup to their id on this device. */
export function mapToStoredIds(
  comparisons: readonly PlayerComparison[],
): Map<string, string> {
  return new Map(
    comparisons.map(({id, stored}) => [id, stored?.value.id ?? id]),
  );
}
