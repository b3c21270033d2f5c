export const startup = {
  damagedDatabase: {
    title: 'Your saved data is damaged',
    hint: 'Rallybook has not erased anything. Share the data file to keep a copy that may be repairable. Back up any season that still opens. Only then reinstall the app, which erases its data, and restore your backups.',
  },
  newerDatabase: {
    title: 'Update Rallybook to open your data',
    hint: 'Your seasons were saved by a newer version of the app. They are untouched, and will open after you update.',
  },
  unreadableMatch: {
    title: '%{match} cannot be read',
    hint: 'The saved record of this match is damaged. Restore it from a backup, or share the data file to keep a copy before you delete it.',
  },
  shareDatabase: 'Share data file',
  shareFailed: 'The data file could not be shared. (%{reason})',
  openBackup: 'Restore from a backup',
  deleteMatch: {
    button: 'Delete match',
    title: 'Delete %{match}?',
    hint: 'Everything recorded in this match is removed from this device. This cannot be undone.',
  },
};
