export const playerReport = {
  matches: {one: '1 match', other: '%{count} matches'},
  sets: {one: '1 set', other: '%{count} sets'},
  scope: 'Whole season, final matches only',
  empty: {
    title: 'No matches played yet',
    hint: 'This page fills in once %{name} has played in a final match.',
  },
  trend: {
    title: 'Trend by match',
    statistic: 'Statistic',
    matchSeries: 'Each match',
    averageSeries: 'Season average so far',
    description: '%{statistic} by match, oldest first: %{values}',
  },
  spotCoverage: 'Spots marked: %{spotCount} of %{ballCount}',
  table: {
    title: 'Match by match',
    match: 'Match',
    rowLabel: '%{date} %{opponent}',
    season: 'Season',
    showEarlier: 'Show earlier matches',
    shownCount: 'The latest %{shownCount} of %{totalCount} matches',
  },
};
