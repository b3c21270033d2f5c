export const seasonReport = {
  unreadable: {
    title: {
      one: '1 match could not be read',
      other: '%{count} matches could not be read',
    },
    message: 'Left out of these numbers: %{matches}.',
    match: '%{opponent} (%{date})',
  },
};
