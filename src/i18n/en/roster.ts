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
  form: {
    editTitle: 'Edit player',
    rosterSize: '%{count} on the roster',
    hint: 'Only the jersey number is required.',
    jersey: 'Number',
    jerseyPlaceholder: '0–99',
    name: 'Name',
    namePlaceholder: 'Optional for a guest',
    positions: 'Positions',
    active: 'Active',
    activeHint:
      'An inactive player stays in reports, but is not offered for line-ups.',
    saveAndAdd: 'Save and add another',
    done: 'Done',
    numbersInUse: 'Numbers in use',
    added: 'Added %{player}',
  },
  deletion: {
    open: 'Delete player',
    title: 'Delete %{name}?',
    message: 'No match names this player, so no statistics change.',
    blockedTitle: '%{name} cannot be deleted',
    blockedMessage:
      'A recorded match names this player, and its statistics need them. Make them inactive instead: they stay in reports, but are not offered for line-ups. You can make them active again here.',
    alreadyInactiveMessage:
      'A recorded match names this player, and its statistics need them. They are already inactive, so they are not offered for line-ups.',
    deactivate: 'Make inactive',
    failed: 'The player was not changed. Try again. (%{reason})',
  },
  errors: {
    jerseyRange: 'Enter a number from 0 to 99',
    jerseyTaken: '%{name} already has number %{number}',
    jerseyTakenInactive: '%{name} (inactive) already has number %{number}',
    anotherPlayer: 'Another player',
    nameTooLong: 'Use a name of up to %{max} characters',
  },
};
