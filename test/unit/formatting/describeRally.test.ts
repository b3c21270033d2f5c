import {describeRally} from 'formatting/rallies';

import {TEST_PLAYERS} from '../../support/matches';
import {getLatestRally, playRally} from '../../support/rallyNotation';

const PLAYERS_BY_ID = new Map(TEST_PLAYERS.map(player => [player.id, player]));

function describeLatestRally(recorder) {
  const {analysis} = getLatestRally(recorder);
  return describeRally(analysis, PLAYERS_BY_ID);
}

test.each([
  ['them', '3 5 12 kill', 'Kill by 12 Ortiz, assist 5 Lund'],
  ['them', 'kill', 'Kill by Team'],
  ['us', 'ace', 'Ace by 5 Lund'],
  ['us', 'opp 9 15 block', 'Block by 9 Kim, 15 Adeyemi'],
  ['them', 'serve-error', 'Their serve error'],
  ['us', 'opp opp-error', 'Their attack error'],
  ['us', 'opp-error', 'Their error'],
  ['us', 'opp opp-point', 'Their kill'],
  ['us', 'opp 3 error', 'Their kill, off a dig by 3 Brandt'],
  ['us', 'opp 9 error', 'Block error by 9 Kim'],
  ['them', '7 error', 'Their ace, reception error by 7 Novak'],
  ['them', '3 5 12 blocked', 'Attack by 12 Ortiz blocked'],
  ['us', 'serve-error', 'Serve error by 5 Lund'],
  ['them', '3 5 12 error', 'Attack error by 12 Ortiz'],
  ['them', '3 5 error', 'Ball-handling error by 5 Lund'],
  ['us', 'opp error', 'Team error'],
  ['us', 'opp-point', 'Their point'],
  ['them', '3 5', 'Rally in progress'],
])('served by %s, "%s" reads "%s"', (serves, taps, expected) => {
  expect(describeLatestRally(playRally(serves, taps))).toBe(expected);
});

test('a void rally reads as a replay', () => {
  const recorder = playRally('them', '3 5');

  recorder.dispatch({type: 'recordOutcome', outcome: 'replay'});

  expect(describeLatestRally(recorder)).toBe('Replay, no point');
});
