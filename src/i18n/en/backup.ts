export const backup = {
  title: 'Backup',
  withoutBackup: {
    one: '1 finished match is not backed up',
    other: '%{count} finished matches are not backed up',
  },
  backUpNow: 'Back up now',
  matchLabel: '%{opponent} (%{date})',
  matchCount: {one: '1 match', other: '%{count} matches'},
  playerCount: {one: '1 player', other: '%{count} players'},
  fileNamePrefix: 'Rallybook backup',
  progress: {
    backingUp: 'Preparing the backup',
    checking: 'Checking the file',
    restoring: 'Restoring',
    count: '%{completedCount} of %{totalCount} matches',
  },
  create: {
    title: 'Back up',
    hint: 'Your stats live only on this device. Keep a backup in your cloud drive, or send one to another phone.',
    season: 'Back up season',
    match: 'Back up match',
    buttonLabel: '%{action}: %{name}',
    withRoster: 'with the roster',
    upToDate: 'No finished match needs a backup',
    noSeasons: 'Nothing to back up yet. Create a season, or restore one.',
    sharedTitle: 'Backup shared',
    shared: '%{fileName} holds the roster and %{matches}.',
    canceledTitle: 'Not backed up yet',
    canceled: 'It counts as a backup once the file is saved or sent.',
    confirmSaved: 'I saved or sent it',
    failedTitle: 'The backup did not finish',
    leftOutTitle: {
      one: '1 damaged match was left out',
      other: '%{count} damaged matches were left out',
    },
  },
  restore: {
    title: 'Restore',
    hint: 'Bring back a season, or pick up a match from another phone.',
    explanation:
      'You see what will change before anything does. Newer work on this device is kept unless you choose otherwise.',
    chooseFile: 'Choose a backup file',
    refusedTitle: '%{fileName} cannot be restored',
    failedTitle: 'Nothing was restored',
    refused: '%{reason} Nothing on this device was changed.',
    doneTitle: 'Backup restored',
    done: 'Added or updated %{matches} and %{players}.',
    doneMatches: 'Added or updated %{matches}.',
    openSeason: 'Open season',
  },
  preview: {
    title: 'Restore backup',
    createdAt: 'Backed up %{date}',
    confirm: 'Restore',
    nothingToRestore: 'This device already has everything in this backup.',
    keepsEverything: 'With these choices, nothing on this device changes.',
    counts: {
      added: 'New',
      newer: 'Updated',
      identical: 'Same',
      conflict: 'To review',
    },
    matches: 'Matches',
    players: 'Players',
    countLabel: '%{subject}, %{column}: %{value}',
    seasonDetails: 'Season details',
    relations: {
      added: 'New',
      newer: 'Newer in the backup',
      identical: 'Same',
      older: 'Newer on this device',
      diverged: 'Changed in both places',
    },
    damagedRelation: 'Damaged on this device',
    storedCopy: 'This device',
    incomingCopy: 'Backup',
    unreadableCopy: 'Cannot be read',
    statuses: {setup: 'Not started', live: 'Live', final: 'Final'},
    rallyCount: {one: '1 rally', other: '%{count} rallies'},
    jerseyNumber: 'Number %{jersey}',
    inactive: 'Inactive',
    whichCopy: 'Which copy do you want?',
    replaceWarning: 'The copy on this device will be replaced for good.',
    jersey: {
      title: 'Number %{number} is used in both places',
      question: 'Is this the same player?',
      same: 'Same player',
      different: 'Two players',
      merged: 'Their stats will be counted together.',
      renumbered:
        'The player from the backup gets number %{number}. You can change it in the roster.',
    },
  },
  parts: {
    manifest: 'the season and roster',
    match: 'the match against %{match}',
  },
  errors: {
    notBackup:
      'It is not a Rallybook backup. Choose a file that was made with Back up.',
    newerVersion:
      'It was made by a newer version of Rallybook. Update the app, then try again.',
    fileTooLarge: 'It is larger than the %{limit} MB limit for a backup.',
    seasonTooLarge:
      'This season is larger than the %{limit} MB limit for one file. Back up its matches one at a time.',
    alteredFirstLine:
      'The file is damaged: its first line was changed, perhaps by another program.',
    unreadablePart:
      'The file is damaged: the part with %{partName} is cut off or garbled.',
    invalidValue:
      'The file is damaged: the part with %{partName} has an invalid value (%{path}).',
    alteredPart:
      'The file is damaged: the part with %{partName} was changed after the backup was made.',
    missingPart: 'The file is damaged: the part with %{partName} is missing.',
    unknownPlayer:
      'The file is damaged: %{partName} names a player who is not on its roster.',
    wrongMatchCount: {
      one: 'The file is damaged: it should hold 1 match but has %{actualCount}.',
      other:
        'The file is damaged: it should hold %{count} matches but has %{actualCount}.',
    },
    rosterFull: 'It would give the season more than %{limit} players.',
    otherSeason:
      'It holds a match or player that belongs to another season on this device.',
  },
};
