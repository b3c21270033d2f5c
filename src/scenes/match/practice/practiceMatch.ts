import type {Position} from 'types/player';
import type {Season} from 'types/season';
import type {OpenMatch} from 'context/match';
import {translate} from 'i18n';
import {applyAction} from 'operations/actions/applyAction';
import type {ActionEnvironment} from 'operations/actions/types';
import {createMatchState} from 'operations/matches';
import {MatchRecorder} from 'operations/MatchRecorder';
import {createPlayer} from 'operations/roster';
import {listSetterIds} from 'rules/setSetup';

/** Jerseys 1–7 in serve order, the libero last. Each player is named after the position. */
const POSITIONS_BY_JERSEY: Position[] = [
  'S',
  'OH',
  'MB',
  'OPP',
  'OH',
  'MB',
  'L',
];

export function getPracticePlayerId(jerseyNumber: number): string {
  return `practice-${jerseyNumber}`;
}

/** The recorder has no change listener, so nothing reaches the database. */
export function createPracticeMatch(environment: ActionEnvironment): OpenMatch {
  const now = new Date(environment.clock.getTime());
  const season: Season = {
    id: 'practice',
    name: '',
    teamName: '',
    year: now.getFullYear(),
    rulePresetId: 'standard',
    createdAt: now.toISOString(),
  };
  const players = POSITIONS_BY_JERSEY.map((position, index) =>
    createPlayer(getPracticePlayerId(index + 1), season.id, {
      jersey: String(index + 1),
      name: translate(`volleyball.positions.${position}`),
      positions: [position],
    }),
  );
  const state = applyAction(
    createMatchState(
      season,
      {opponent: translate('practice.opponent')},
      environment,
    ),
    {
      type: 'startSet',
      setup: {
        lineup: [1, 2, 3, 4, 5, 6].map(getPracticePlayerId),
        startRotation: 1,
        liberoIds: [getPracticePlayerId(7)],
        liberoForIds: [3, 6].map(getPracticePlayerId),
        setterIds: listSetterIds(players),
        firstServer: 'us',
        ourSide: 'left',
      },
    },
    environment,
  );
  if (typeof state === 'string') {
    throw new Error(`The practice line-up was refused: ${state}`);
  }
  return {season, players, recorder: new MatchRecorder(state, environment)};
}
