import type {Repository} from 'repositories';

import type {CachedFile} from './files';

export interface Storage {
  /** Rejects, leaving the file untouched, when the database is damaged or from a newer version. */
  openRepository(): Promise<Repository>;
  /** Copies the database file as it is, also when it cannot be opened. */
  copyDatabaseFile(): Promise<CachedFile>;
}
