export const rosterImport = {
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
