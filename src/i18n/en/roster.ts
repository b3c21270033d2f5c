export const roster = {
  addPlayer: 'Add player',
  openImport: 'Import',
  unnamedPlayer: 'Number %{jersey}',
  inactive: 'Inactive',
  playerCount: {one: '1 player', other: '%{count} players'},
  inactiveCount: '%{count} inactive',
  missingPlayers: {
    one: 'A match needs 1 more active player.',
    other: 'A match needs %{count} more active players.',
  },
  empty: {
    title: 'No players yet',
    hint: 'Add them one by one, or import a spreadsheet, a pasted list or another season’s roster.',
  },
  errors: {
    jerseyRange: 'Enter a number from 0 to 99',
    jerseyTaken: '%{name} already has number %{number}',
    jerseyTakenInactive: '%{name} (inactive) already has number %{number}',
    anotherPlayer: 'Another player',
    nameTooLong: 'Use a name of up to %{max} characters',
  },
};
