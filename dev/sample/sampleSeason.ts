import {addDays} from 'date-fns/addDays';

import type {Season} from 'types/season';
import type {MatchChanges} from 'operations/actions/types';
import {
  createMatchState,
  startMatch,
  storeMatchState,
} from 'operations/matches';
import {addPlayers} from 'operations/roster';
import {createRuntime, type Runtime} from 'operations/runtime';
import {createSeason} from 'operations/seasons';
import type {Repository} from 'repositories';

import {createSimulatedEnvironment} from '../simulatedEnvironment';
import {createRandom} from './random';
import {SAMPLE_OPPONENTS, SAMPLE_ROSTER} from './roster';
import {
  createStartingSetup,
  simulateMatch,
  type Simulation,
} from './simulateMatch';

const ID_PREFIX = 'sample';
const SEED = 7;
const FINAL_MATCH_COUNT = 12;
const FIRST_MATCH_TIME = new Date(2026, 8, 1, 18);

function getMatchDetails(matchIndex: number, startTime: Date): MatchChanges {
  const isTournament =
    matchIndex % FINAL_MATCH_COUNT >= 5 && matchIndex % FINAL_MATCH_COUNT <= 7;
  const leagueVenue = matchIndex % 2 === 0 ? 'home' : 'away';
  return {
    opponent: SAMPLE_OPPONENTS[matchIndex % SAMPLE_OPPONENTS.length],
    bestOf: isTournament ? 3 : 5,
    venue: isTournament ? 'neutral' : leagueVenue,
    tournament: isTournament ? 'Harvest Invitational' : '',
    scrimmage: matchIndex === 0,
    videoEnabled: !isTournament,
    videoStartAt: isTournament ? null : startTime.toISOString(),
  };
}

export async function addFinalMatches(
  runtime: Runtime,
  season: Season,
  simulation: Simulation,
  matchCount: number,
): Promise<void> {
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex += 1) {
    const startTime = addDays(FIRST_MATCH_TIME, Math.floor(matchIndex * 3.5));
    simulation.environment.clock.setTime(startTime.getTime());
    const initialState = createMatchState(
      season,
      getMatchDetails(matchIndex, startTime),
      runtime,
    );
    await storeMatchState(runtime, simulateMatch(initialState, simulation));
  }
}

/**
 * Adds the invented season once. `variant` selects its matches:
 * '' a dozen final ones, 'roster' none, 'live' one at 0–0, 'midmatch' one in its second set.
 */
export async function addSampleSeason(
  repository: Repository,
  variant: string,
): Promise<void> {
  if (
    (await repository.listSeasons()).some(({id}) => id.startsWith(ID_PREFIX))
  ) {
    return;
  }
  const environment = createSimulatedEnvironment(
    ID_PREFIX,
    FIRST_MATCH_TIME.getTime(),
  );
  const runtime = createRuntime(repository, environment);
  const season = await createSeason(runtime, {
    name: 'Sample season',
    teamName: 'Falcons',
    year: FIRST_MATCH_TIME.getFullYear(),
    rulePresetId: 'standard',
  });
  const players = await addPlayers(runtime, season.id, SAMPLE_ROSTER);
  const simulation = {players, environment, random: createRandom(SEED)};
  const liveDetails: MatchChanges = {opponent: SAMPLE_OPPONENTS[0], bestOf: 5};
  if (variant === 'live') {
    await startMatch(runtime, season, liveDetails, [
      {type: 'startSet', setup: createStartingSetup(players)},
    ]);
  } else if (variant === 'midmatch') {
    const initialState = createMatchState(season, liveDetails, runtime);
    await storeMatchState(
      runtime,
      simulateMatch(
        initialState,
        simulation,
        ({sets}) => (sets[1]?.current.rallySeq ?? 0) >= 32,
      ),
    );
  } else if (variant !== 'roster') {
    await addFinalMatches(runtime, season, simulation, FINAL_MATCH_COUNT);
  }
}
