export const substitution = {
  title: 'Substitution',
  pair: '%{inPlayer} in for %{outPlayer}',
  out: 'OUT',
  in: 'IN',
  confirm: 'Put %{inJersey} in for %{outJersey}',
  confirmLibero: 'Libero %{inJersey} in for %{outJersey}',
  suggestions: {
    title: 'Ready in one tap',
    sameRotation: 'Made in this rotation',
    wayBack: 'The way back',
    earlier: 'Made earlier',
    refused: 'Not allowed now',
  },
  court: {title: 'Who goes out?', liberoIn: 'Libero in'},
  bench: {
    title: 'Who comes in?',
    libero: 'Libero',
    empty: 'Nobody is on the bench. Add a player by number.',
  },
  injury: {
    open: 'Injury sub',
    title: 'Injury substitution?',
    message:
      '%{inPlayer} replaces %{outPlayer}, who is hurt. It does not count toward the limit, and the re-entry rule is waived.',
    confirm: 'Replace injured player',
  },
  newPlayer: {
    open: 'Add player',
    title: 'Add a late or guest player',
    confirm: 'Add to bench',
    inactive: '%{player} has this number and is marked inactive.',
    reactivate: 'Make active',
  },
};
