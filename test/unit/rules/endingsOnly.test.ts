import {formatMeasure} from 'formatting/measures';
import {PLAYER_STATISTICS} from 'stats/playerStatistics';
import {getRatingAverage, getRatioValue} from 'stats/ratios';

import {getPlayerCounts, playEvents} from '../../support/matches';
import {formatCredits, playRally} from '../../support/rallyNotation';

const ENDINGS_ONLY = {match: {endingsOnly: true}};

const setEndingsOnly = (recorder, endingsOnly) =>
  recorder.dispatch({type: 'updateMatch', changes: {endingsOnly}});

test.each([
  ['them', '12 kill', '12: TA, K'],
  ['them', '7 kill', '7: TA, K'],
  ['them', '5 12 kill', '5: SetAtt, A; 12: TA, K'],
  ['us', '9 kill', '5: SrvAtt; 9: TA, K'],
  ['us', '5 kill', '5: SrvAtt, TA, K'],
  ['us', '5 ace', '5: SrvAtt, SA; Opp: RE'],
  ['us', '5 serve-error', '5: SrvAtt, SE'],
  ['us', '5 error', '5: SrvAtt, SE'],
  ['them', '9 block', '9: BS; Opp: TA, E'],
  ['them', '9 15 block', '9: BA; 15: BA; Opp: TA, E'],
  ['them', '12 error', '12: TA, E'],
  ['them', '12 blocked', '12: TA, E; Opp: Blk'],
  ['them', '5 error', '5: SetAtt, BHE'],
  ['them', '7 error', '7: Rec, RE; Opp: SA'],
  ['them', 'opp 3 error', '3: Rec, RE; Opp: SA'],
  ['them', '12 ace', '12: Rec, RE; Opp: SA'],
  ['us', '3 error', '5: SrvAtt; 3: DigErr; Opp: TA, K'],
  ['them', '3 opp-point', 'Opp: TA, K'],
  ['them', 'opp-point', 'Opp: Unk'],
  ['them', 'opp-error', ''],
  ['them', 'error', ''],
])('served by %s, the ending "%s" credits "%s"', (serves, taps, expected) => {
  expect(formatCredits(playRally(serves, taps, ENDINGS_ONLY))).toBe(expected);
});

test("a libero's error does not make the libero the server", () => {
  const recorder = playRally('us', '3 error', {
    ...ENDINGS_ONLY,
    preset: 'nfhs',
  });

  expect(formatCredits(recorder)).toBe('5: SrvAtt; 3: DigErr; Opp: TA, K');
});

test('endings add kills and leave efficiency to the fully recorded rallies', () => {
  const recorder = playRally('them', '3 5 12 opp 3 5 12 kill');
  setEndingsOnly(recorder, true);

  playEvents(recorder, '12 kill', '12 kill');

  const counts = getPlayerCounts(recorder, 12);
  expect(counts.attack.kills).toBe(3);
  expect(formatMeasure(PLAYER_STATISTICS.efficiency(counts, counts))).toBe(
    '.500',
  );
});

test('endings alone give no efficiency', () => {
  const counts = getPlayerCounts(
    playRally('them', '12 kill', ENDINGS_ONLY),
    12,
  );

  expect(formatMeasure(PLAYER_STATISTICS.efficiency(counts, counts))).toBe('—');
});

test('an ace recorded as an ending leaves the serve rating unchanged', () => {
  const recorder = playRally('us', '5 opp/3 opp-error');
  setEndingsOnly(recorder, true);

  playEvents(recorder, '5 ace');

  const {serveRatings} = getPlayerCounts(recorder, 5);
  expect(getRatioValue(getRatingAverage(serveRatings))).toBe(1);
});

test('switching the mode on applies to the open rally', () => {
  const recorder = playRally('them', '12');

  setEndingsOnly(recorder, true);

  expect(formatCredits(playEvents(recorder, 'kill'))).toBe('12: TA, K');
});

test('switching the mode off keeps the reading of earlier endings', () => {
  const recorder = playRally('them', '12 kill', ENDINGS_ONLY);

  setEndingsOnly(recorder, false);

  expect(formatCredits(recorder)).toBe('12: TA, K');
});
