export const catchUp = {
  title: 'Catch up',
  subtitle: 'Set %{number} · recorded %{score}',
  noLiveSetHint:
    'Go back to start the next set, or use Undo to reopen the last one.',
  scoreboard: {
    title: 'Match the scoreboard',
    hint: 'Tap + in the order the points were won, or type a score.',
    score: '%{team} score',
    confirm: 'Carry on',
    confirmScore: 'Carry on at %{score}',
    confirmSetEnd: 'End the set at %{score}',
    pastSetEnd:
      'A set to %{target} would have ended before %{score}. Check the score, or change the target.',
    openSettings: 'Match settings',
    lowered:
      'A lower score takes no statistic back. If a rally went to the wrong team, correct it instead.',
    openRally:
      'The rally in progress will be void. Its taps stay in the Rally Log.',
  },
  serverTitle: '%{server} to serve',
  singlePoint: {
    title: 'One point or a replay',
    hint: 'No player gets a statistic.',
    unrecorded: {us: 'Point us', them: 'Point them'},
    penalty: {us: 'Penalty point to us', them: 'Penalty point to them'},
  },
};
