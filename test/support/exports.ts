import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

import {analyzeMatch} from 'stats/analyzeMatch';
import {buildMatchReport} from 'stats/report';

import {createRandom} from '../../dev/sample/random';
import {simulateMatch} from '../../dev/sample/simulateMatch';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
  TEST_ROSTER,
  TEST_SEASON,
} from './matches';

export const SPECIAL_NAMES = [
  "Zoë O'Neil, Jr.",
  'A&M; 16 "Black"',
  '=1+1',
  '</script>',
  '田中',
];

/** A recorder whose video clock started `elapsedSeconds` ago. */
export function startTimedMatch(elapsedSeconds, match = {}) {
  const environment = createSimulatedEnvironment();
  const recorder = startTestMatch({environment, match});
  recorder.dispatch({type: 'startVideoClock'});
  environment.clock.advanceTime(elapsedSeconds * 1000);
  return recorder;
}

export function buildSimulatedReport(match = {}) {
  const environment = createSimulatedEnvironment('simulated');
  const state = simulateMatch(
    startTimedMatch(0, {bestOf: 5, ...match}).getState(),
    {players: TEST_PLAYERS, environment, random: createRandom(3)},
  );
  return buildMatchReport(TEST_ROSTER, analyzeMatch(state));
}

/** Players 5, 12, 9, 15 and 7 bear `SPECIAL_NAMES`, and each scores a point. */
export function buildSpecialNamesReport() {
  const recorder = playEvents(
    startTimedMatch(42, {
      opponent: SPECIAL_NAMES[1],
      tournament: 'Bell\u0007 Cup',
    }),
    'ace',
    ...[12, 9, 15, 7].map(jersey => `5 opp 3 5 ${jersey} kill`),
    'timeout them',
  );
  const players = TEST_PLAYERS.map((player, index) => ({
    ...player,
    name: SPECIAL_NAMES[index] ?? '',
  }));
  return buildMatchReport(
    {season: TEST_SEASON, players},
    analyzeMatch(recorder.getState()),
  );
}

export const parseXml = text =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );
export const listElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));
export const getElementText = (parent, tagName) =>
  listElements(parent, tagName)[0].textContent;
export const sumValues = values =>
  values.reduce((sum, value) => sum + Number(value), 0);
