export const rosterImport = {
  title: 'Import players',
  privacy:
    'Only numbers, names and positions are kept. You check the list before anything is added.',
  readFailed: 'That could not be read. Nothing was changed. (%{reason})',
  paste: {
    tab: 'Paste',
    label: 'Players, one on each line',
    hint: 'Type them, or paste rows from a spreadsheet, an e-mail or a team site.',
    placeholder: 'Number, name and position, such as\n12 Ana Ortiz OH',
    preview: 'Preview',
  },
  file: {
    tab: 'CSV file',
    hint: 'Choose a CSV file of up to %{megabytes} MB with a column of numbers and a column of names. From Excel, save it as “CSV UTF-8” first.',
    choose: 'Choose a file',
  },
  season: {
    tab: 'Another season',
    title: 'Copy the players of',
    emptyTitle: 'No other season yet',
    emptyHint: 'Paste the players or choose a CSV file instead.',
  },
  preview: {
    title: 'Check the players',
    hint: 'Tap a checked player to leave them out.',
    invalidCount: {
      one: '1 row will be skipped',
      other: '%{count} rows will be skipped',
    },
    invalidHint: 'Go back to make corrections, or add the rest now.',
    rowNumber: 'Row %{rowNumber}',
    noName: 'No name',
    add: {
      zero: 'No players to add',
      one: 'Add 1 player',
      other: 'Add %{count} players',
    },
  },
  existingPlayer: 'Already on the roster',
  unknownPosition:
    'The position “%{position}” is not recognized and is left out',
  rowErrors: {
    noJersey: 'No jersey number',
    invalidJersey: '“%{jersey}” is not a number from 0 to 99',
    severalNumbers:
      'More than one number. Put # before the jersey number, or include the row of headings',
    extraCells:
      'More cells than headings. Put quotes around a name that has a comma',
  },
  refusals: {
    tooLarge:
      'This is larger than the %{megabytes} MB limit for a roster. Keep only your team’s rows and try again.',
    tooManyRows:
      'This has more than %{max} rows. Keep only your team’s rows and try again.',
    workbook:
      'This is an Excel or other spreadsheet workbook. Save it as “CSV UTF-8”, or copy its rows and paste them.',
    notCsv:
      '%{fileName} is not a CSV file. Choose a CSV file, or copy the players and paste them.',
    notUtf8:
      'This is not UTF-8 text, so names could come out wrong. Save it as “CSV UTF-8”, or copy its rows and paste them.',
    noJerseyColumn:
      'No column of jersey numbers was found. Give that column the heading “Number”.',
    noNameColumn:
      'No column of names was found. Give that column the heading “Name”.',
    unmatchedQuote:
      'Row %{rowNumber} has a misplaced quotation mark. Remove it and try again.',
    noPlayers:
      'No players were found. Each row needs a number and a name, such as “12 Ana Ortiz”.',
    emptySeason: 'That season has no active players.',
  },
};
