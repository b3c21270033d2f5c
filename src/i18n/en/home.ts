export const home = {
  wordmark: {start: 'Rally', end: 'book'},
  tagline: 'Volleyball stats, one tap a touch',
  seasons: 'Seasons',
  newSeason: 'New season',
  matchCount: {one: '1 match', other: '%{count} matches'},
  empty: {
    title: 'Create your first season',
    hint: 'Add your players, then record a match. No account or signal needed.',
  },
  practice: {title: 'Practice', hint: 'A two-minute guided practice'},
  backup: {title: 'Backup', hint: 'Back up and restore'},
};
