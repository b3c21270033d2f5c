import {createMatchState} from 'operations/matches';
import {MatchRecorder} from 'operations/MatchRecorder';
import {createPlayer} from 'operations/roster';
import {RULE_PRESETS} from 'rules/presets';
import {proposeNextSetSetup} from 'rules/setSetup';
import {analyzeMatch} from 'stats/analyzeMatch';
import {createPlayerCounts} from 'stats/playerCounts';
import {buildMatchReport} from 'stats/report';

import {parseEvent} from '../../dev/replay/notation';
import {SAMPLE_ROSTER} from '../../dev/sample/roster';
import {createStartingSetup} from '../../dev/sample/simulateMatch';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';

export const getPlayerId = jerseyNumber => `player-${jerseyNumber}`;

export const TEST_SEASON = {
  id: 'season-1',
  name: 'Fall',
  teamName: 'Falcons',
  year: 2026,
  rulePresetId: 'standard',
  createdAt: '2026-08-01T12:00:00.000Z',
};

/**
 * In rotation 1 the front row is 15 (OPP), 9 (MB) and 12 (OH), and the back row is
 * 7 (OH), 21 (MB) and 5 (S, server). 3 is the libero; 2, 8, 10, 14 and 18 are on the bench.
 */
export const TEST_PLAYERS = SAMPLE_ROSTER.map(details =>
  createPlayer(getPlayerId(details.jersey), TEST_SEASON.id, details),
);
export const TEST_ROSTER = {season: TEST_SEASON, players: TEST_PLAYERS};
export const TEST_SETUP = {
  ...createStartingSetup(TEST_PLAYERS),
  liberoForIds: [],
};

let matchCount = 0;

/** A recorder at 0–0 of set 1 that stores nothing unless `onChange` does. */
export function startTestMatch({
  preset = 'standard',
  match = {},
  setup = {},
  environment = createSimulatedEnvironment(`match${(matchCount += 1)}`),
  onChange = undefined,
} = {}) {
  const initialState = createMatchState(
    TEST_SEASON,
    {opponent: 'Eastside', rules: RULE_PRESETS[preset], ...match},
    environment,
  );
  const startedState = new MatchRecorder(initialState, environment).preview({
    type: 'startSet',
    setup: {...TEST_SETUP, ...setup},
  });
  return new MatchRecorder(startedState, environment, onChange);
}

/** Plays events in replay notation, such as 'opp 3/2 5 12 kill' or 'sub 15 2'. Throws on a refusal. */
export function playEvents(recorder, ...events) {
  for (const event of events) {
    for (const action of parseEvent(event, getPlayerId)) {
      const refusal = recorder.dispatch(action);
      if (refusal !== null) {
        throw new Error(`Event "${event}" was refused: ${refusal}`);
      }
    }
  }
  return recorder;
}

export const getLastSet = recorder => recorder.getState().sets.at(-1);

export function getScore(recorder) {
  const {usScore, themScore} = getLastSet(recorder).current;
  return [usScore, themScore];
}

/** Plays rallies without taps, keeping the score level for as long as possible. */
export function playToScore(recorder, usTarget, themTarget) {
  for (
    let [us, them] = getScore(recorder);
    us < usTarget || them < themTarget;
    [us, them] = getScore(recorder)
  ) {
    playEvents(
      recorder,
      them < themTarget && (them < us || us === usTarget)
        ? 'opp-point'
        : 'opp-error',
    );
  }
  return recorder;
}

export function startNextSet(recorder) {
  recorder.dispatch({
    type: 'startSet',
    setup: proposeNextSetSetup(
      getLastSet(recorder),
      recorder.getState().log.match,
    ),
  });
  return recorder;
}

export const buildTestReport = recorder =>
  buildMatchReport(TEST_ROSTER, analyzeMatch(recorder.getState()));

export const getPlayerCounts = (recorder, jerseyNumber) =>
  buildTestReport(recorder).totals.players[getPlayerId(jerseyNumber)] ??
  createPlayerCounts();
