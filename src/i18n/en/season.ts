export const season = {
  edit: 'Edit season',
  backUp: 'Back up season',
  newMatch: 'New match',
  tabs: {matches: 'Matches', roster: 'Roster', reports: 'Reports'},
  noMatches: {
    title: 'No matches yet',
    hint: 'Your roster is ready. Tap New match to set the line-up and start recording.',
    rosterHint: 'Start with your roster. A match needs six players.',
    openRoster: 'Set up the roster',
  },
  shortRoster: {title: 'Add at least 6 players', openRoster: 'Go to roster'},
  match: {
    live: 'Live',
    setup: 'Setup',
    damaged: 'Damaged',
    settings: 'Settings for %{opponent}, %{date}',
  },
  form: {
    details: 'Details',
    name: 'Season name',
    namePlaceholder: 'Such as Fall varsity',
    teamName: 'Team name',
    teamNameHint: 'Shown on the scoreboard and in reports.',
    year: 'Year',
    rules: 'League rules',
    rulesHint:
      'New matches start with these rules. You can change any of them for a single match.',
  },
  preset: {
    substitutions: '%{limit} subs a set',
    reentry: {
      fixedPairs: 'fixed pairs',
      fixedPairsOnce: 'out and back once',
      sameSlot: 'return to the same slot',
      unrestricted: 'free re-entry',
    },
    liberos: {one: '1 libero', other: '%{count} liberos'},
    liberoServes: 'libero may serve',
    liberoDoesNotServe: 'libero does not serve',
    noSideChange: 'no side change in the deciding set',
  },
  errors: {
    nameRequired: 'Enter a name for the season',
    nameTooLong: 'Use a name of up to %{max} characters',
    year: 'Enter a four-digit year, such as 2026',
  },
  deletion: {
    open: 'Delete season',
    title: 'Delete %{name}?',
    message: {
      zero: 'This removes the season and its roster. It has no matches. This cannot be undone.',
      one: 'This removes the season, its roster and its 1 match. This cannot be undone.',
      other:
        'This removes the season, its roster and all %{count} of its matches. This cannot be undone.',
    },
    failed: 'The season was not deleted. Try again. (%{reason})',
  },
};
