export const practice = {
  opponent: 'Them',
  progress: 'Practice %{step} of %{stepCount} · %{lesson} · %{score}',
  lessons: {ace: 'An ace', sideOut: 'A side-out', longRally: 'A long rally'},
  steps: {
    serve: 'Tap whoever touches the ball. 1 is serving: tap 1.',
    serveSpot: 'Tap where the serve landed. In a match this is optional.',
    ace: 'Nobody could pass it. Tap Ace. Green is our point.',
    serveError: 'The next serve hits the net. Just tap Serve Error.',
    theirServe: 'Red was their point. Now they serve: tap Opponent.',
    pass: 'Our libero passes. Tap 7.',
    rating: 'A good pass: rate it 2 of 3. This is optional too.',
    set: '1 sets. The app works out what each touch was.',
    attack: '2 hits it.',
    kill: 'It lands in. Tap Kill and watch the team rotate.',
    secondServe: 'Now 2 is in the serving spot, and serves.',
    theirAttack: 'They attack. One tap covers all their touches.',
    dig: '7 digs it.',
    secondSet: '1 sets.',
    bump: '4 can only bump it over.',
    sentFree: 'That was no attack, so tap Sent free.',
    secondAttack: 'They attack again.',
    blockTouch: '3 blocks it straight down.',
    block: 'Tap Block for the point.',
    undo: 'A wrong tap? Undo takes back one step. Try it.',
    blockAgain: 'The touches are still there. Tap Block again.',
  },
  finished: {
    title: 'You are ready',
    message:
      'If you miss touches, just tap the outcome. If you miss points, use More, then Catch up. If play is too fast, turn on Endings only under More. Nothing here was saved.',
    keepPracticing: 'Keep practicing',
    leave: 'Finish',
    heading: 'Free practice · %{score}',
    prompt: 'Record any rally you like. Nothing is saved.',
  },
  toolsTitle: 'In a real match',
  tools: {
    substitution:
      'Sub offers the likeliest substitution first, ready in one tap.',
    timeout:
      'Timeout shows the coach one card: the run, who is scoring and where their kills land.',
    more: 'More has Catch up, Rotation Fix, the Rally Log, the reports and Endings only, an easier way to record.',
    lineup:
      'The next set starts from this line-up, which you can change or turn.',
    reports: 'The box score and the other reports open from here.',
  },
};
