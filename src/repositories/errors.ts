import type {MatchLabel} from 'types/backup';

/** SQLite found the file corrupt, or it is not a Rallybook database. */
export class DamagedDatabaseError extends Error {}

/** The schema version exceeds the one that this release supports. */
export class NewerDatabaseError extends Error {}

/** One match's rows are corrupt. The rest of the database may be intact. */
export class UnreadableMatchError extends Error {
  readonly match: MatchLabel;

  constructor(match: MatchLabel) {
    super(`Stored log of match id=${match.id} is corrupt`);
    this.match = match;
  }
}

export function isStorageError(error: unknown): error is Error {
  return (
    error instanceof DamagedDatabaseError ||
    error instanceof NewerDatabaseError ||
    error instanceof UnreadableMatchError
  );
}
