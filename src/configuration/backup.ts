export const BACKUP_FORMAT_NAME = 'rallybook-backup';
/** Increase it whenever an earlier release would misread or drop part of the file. */
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** In a backup's match log, "#12" refers to the player with that number. */
export const PLAYER_NUMBER_PREFIX = '#';
/** Precedes the id of a player whom a log names although the roster no longer has them. */
export const DELETED_PLAYER_PREFIX = 'deleted:';
