import type {StoredVersion} from 'repositories/backups';

/** How the backup's copy of a record relates to this device's. */
export type Relation = 'added' | 'identical' | 'newer' | 'older' | 'diverged';

/** The user's answers in the preview, by the id that the record has in the backup. */
export interface RestoreChoices {
  useBackup: Readonly<Record<string, boolean>>;
  isSamePlayer: Readonly<Record<string, boolean>>;
}

export const DEFAULT_RESTORE_CHOICES: RestoreChoices = {
  useBackup: {},
  isSamePlayer: {},
};

export interface Comparison {
  /** The record's id in the backup. */
  id: string;
  relation: Relation;
}

/** Orders two copies with different content by ancestry. No clock takes part. */
export function compareVersions(
  incomingVersionIds: readonly string[],
  stored: StoredVersion,
): 'newer' | 'older' | 'diverged' {
  const isStoredAncestor =
    !stored.isChanged &&
    incomingVersionIds.some(id => id === stored.versionIds.at(-1));
  const isIncomingAncestor = stored.versionIds.some(
    id => id === incomingVersionIds.at(-1),
  );
  if (isStoredAncestor === isIncomingAncestor) {
    return 'diverged';
  }
  return isStoredAncestor ? 'newer' : 'older';
}

/** True when taking the backup's copy would discard work on this device. */
export function isConflict({relation}: Comparison): boolean {
  return relation === 'older' || relation === 'diverged';
}

export function shouldRestore(
  comparison: Comparison,
  {useBackup}: RestoreChoices,
): boolean {
  return isConflict(comparison)
    ? useBackup[comparison.id] === true
    : comparison.relation !== 'identical';
}
