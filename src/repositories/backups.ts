export interface BackupRepository {
  /** The final matches that changed since a backup last held them. */
  listMatchesWithoutBackup(): Promise<{id: string; seasonId: string}[]>;
}
