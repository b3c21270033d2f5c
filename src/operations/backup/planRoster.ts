import type {VersionedPlayer} from 'types/backup';
import type {Player} from 'types/player';
import type {StoredPlayer} from 'repositories/backups';
import {MAX_JERSEY_NUMBER} from 'validation/backup';

import {
  listKnownIds,
  mapToStoredIds,
  type PlayerComparison,
} from './comparePlayers';
import {shouldRestore, type RestoreChoices} from './compareVersions';
import type {RestorePreview} from './previewRestore';

/** A player in the backup has a number that `owner` has on this device. */
export interface JerseyConflict {
  incoming: Player;
  owner: Player;
  /** False when either device lists both players. */
  canMerge: boolean;
  /** The number that `incoming` gets instead; null when the two are merged. */
  replacementNumber: number | null;
}

export interface RosterPlan {
  playersToWrite: StoredPlayer[];
  jerseyConflicts: JerseyConflict[];
  /** From each player's id in the backup to their id after the restore. */
  playerIds: Map<string, string>;
}

function mergeAliasIds(
  stored: VersionedPlayer,
  incoming: VersionedPlayer,
): string[] {
  const aliasIds = new Set([...stored.aliasIds, ...listKnownIds(incoming)]);
  aliasIds.delete(stored.value.id);
  return [...aliasIds];
}

function createRestoredPlayer({
  incoming,
  stored,
}: PlayerComparison): StoredPlayer {
  const target = stored ?? incoming;
  return {
    value: {...incoming.value, id: target.value.id},
    aliasIds: mergeAliasIds(target, incoming),
    versionIds: incoming.versionIds,
    isChanged: false,
  };
}

/** `incoming` only fills in what `owner` lacks. */
function mergePlayers(
  owner: StoredPlayer,
  incoming: VersionedPlayer,
): StoredPlayer {
  const {name, positions} = owner.value;
  return {
    value: {
      ...owner.value,
      name: name || incoming.value.name,
      positions: positions.length > 0 ? positions : incoming.value.positions,
    },
    aliasIds: mergeAliasIds(owner, incoming),
    versionIds: [...owner.versionIds, ...incoming.versionIds],
    isChanged: true,
  };
}

function renumberPlayer(player: StoredPlayer, number: number): StoredPlayer {
  return {
    ...player,
    value: {...player.value, number, jersey: String(number)},
    isChanged: true,
  };
}

function haveCompatibleNames(left: Player, right: Player): boolean {
  return (
    left.name === '' ||
    right.name === '' ||
    left.name.toLowerCase() === right.name.toLowerCase()
  );
}

/** Searches downwards, because teams rarely use the highest numbers. */
function findFreeNumber(
  usedNumbers: ReadonlySet<number>,
  preferredNumber: number | undefined,
): number {
  if (preferredNumber !== undefined && !usedNumbers.has(preferredNumber)) {
    return preferredNumber;
  }
  let number = MAX_JERSEY_NUMBER;
  while (usedNumbers.has(number)) {
    number -= 1;
  }
  return number;
}

/** The roster that results from `choices`, with unique numbers. Stores nothing. */
export function planRoster(
  {players, storedPlayers}: RestorePreview,
  choices: RestoreChoices,
): RosterPlan {
  const comparisons = players.filter(player => shouldRestore(player, choices));
  const keptPlayers = storedPlayers.filter(
    player => !comparisons.some(({stored}) => stored === player),
  );
  const usedNumbers = new Set(
    [...keptPlayers, ...comparisons.map(({incoming}) => incoming)].map(
      ({value}) => value.number,
    ),
  );
  const plan: RosterPlan = {
    playersToWrite: [],
    jerseyConflicts: [],
    playerIds: mapToStoredIds(players),
  };
  for (const comparison of comparisons) {
    const {id, incoming, stored} = comparison;
    const owner = keptPlayers.find(
      ({value}) => value.number === incoming.value.number,
    );
    if (owner === undefined) {
      plan.playersToWrite.push(createRestoredPlayer(comparison));
      continue;
    }
    const canMerge =
      stored === null && !players.some(other => other.stored === owner);
    const isSamePlayer =
      choices.isSamePlayer[id] ??
      haveCompatibleNames(incoming.value, owner.value);
    const replacementNumber =
      canMerge && isSamePlayer
        ? null
        : findFreeNumber(usedNumbers, stored?.value.number);
    if (replacementNumber === null) {
      plan.playersToWrite.push(mergePlayers(owner, incoming));
      plan.playerIds.set(id, owner.value.id);
    } else {
      usedNumbers.add(replacementNumber);
      plan.playersToWrite.push(
        renumberPlayer(createRestoredPlayer(comparison), replacementNumber),
      );
    }
    plan.jerseyConflicts.push({
      incoming: incoming.value,
      owner: owner.value,
      canMerge,
      replacementNumber,
    });
  }
  return plan;
}
