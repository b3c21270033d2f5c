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
    scrimmage: 'Scrimmage',
    venues: {home: 'Home', away: 'Away', neutral: 'Neutral'},
    settings: 'Settings for %{opponent}, %{date}',
  },
};
