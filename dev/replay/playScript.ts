import {parseISO} from 'date-fns/parseISO';

import {openSqlRepository} from 'data/sqlite';
import {describeRefusal} from 'formatting/errors';
import type {MatchAction} from 'operations/actions/types';
import {createMatchState, storeMatchState} from 'operations/matches';
import {addPlayers} from 'operations/roster';
import {createRuntime} from 'operations/runtime';
import {createSeason} from 'operations/seasons';
import {foldMatch} from 'rules/foldMatch';
import {listSetterIds, proposeNextSetSetup} from 'rules/setSetup';
import {analyzeMatch} from 'stats/analyzeMatch';
import {buildMatchReport, type Report} from 'stats/report';

import {openMemoryDatabase} from '../node/memoryDatabase';
import {createSimulatedEnvironment} from '../simulatedEnvironment';
import {parseEvent} from './notation';
import type {TapScript} from './script';

const FIRST_EVENT_MS = 42_000;
const EVENT_INTERVAL_MS = 30_000;
const TAP_INTERVAL_MS = 500;

export interface ReplayResult {
  report: Report;
  refused: string[];
}

/** Plays a script through the recorder, then reports on what the database holds. */
export async function playScript(script: TapScript): Promise<ReplayResult> {
  const startTime = parseISO(`${script.date}T18:00`);
  const environment = createSimulatedEnvironment('replay', startTime.getTime());
  const runtime = createRuntime(
    await openSqlRepository(await openMemoryDatabase()),
    environment,
  );
  const season = await createSeason(runtime, {
    name: script.name,
    teamName: script.team,
    year: startTime.getFullYear(),
    rulePresetId: script.rules,
  });
  const players = await addPlayers(
    runtime,
    season.id,
    script.roster.map(player => ({...player, jersey: String(player.number)})),
  );
  const getPlayerId = (jerseyNumber: number): string => {
    const player = players.find(({number}) => number === jerseyNumber);
    if (player === undefined) {
      throw new RangeError(
        `Jersey number ${jerseyNumber} is not in the roster`,
      );
    }
    return player.id;
  };

  const {opponent, date, bestOf} = script;
  const initialState = createMatchState(
    season,
    {opponent, date, bestOf},
    runtime,
  );
  const {match} = initialState.log;
  await storeMatchState(runtime, initialState);
  const recorder = await runtime.recorders.openRecorder(match.id);
  const refused: string[] = [];
  const dispatchAction = (action: MatchAction, source: string): void => {
    const refusal = recorder.dispatch(action);
    if (refusal !== null) {
      refused.push(`${source}: ${describeRefusal(refusal, match.rules)}`);
    }
  };
  const playEvent = (event: string): void => {
    const refusedCount = refused.length;
    for (const action of parseEvent(event, getPlayerId)) {
      dispatchAction(action, event);
      if (refused.length > refusedCount) {
        return;
      }
      environment.clock.advanceTime(
        action.type === 'recordTouch' ? TAP_INTERVAL_MS : 0,
      );
    }
  };

  recorder.dispatch({type: 'startVideoClock'});
  let eventTime = startTime.getTime() + FIRST_EVENT_MS;
  script.sets.forEach(({lineup, liberos, firstServer, events}, setIndex) => {
    const previousSet = recorder.getState().sets.at(-1);
    const setup = {
      lineup: lineup.map(getPlayerId),
      startRotation: 1,
      liberoIds: liberos.map(getPlayerId),
      liberoForIds: [],
      setterIds: listSetterIds(players),
      firstServer,
      ourSide: previousSet
        ? proposeNextSetSetup(previousSet, match).ourSide
        : 'left',
    };
    dispatchAction({type: 'startSet', setup}, `set ${setIndex + 1}`);
    for (const event of events) {
      environment.clock.setTime(eventTime);
      eventTime += EVENT_INTERVAL_MS;
      if (event === 'undo') {
        recorder.undo();
      } else {
        playEvent(event);
      }
    }
  });

  await runtime.writeQueue.flushOrThrow();
  const storedState = foldMatch(
    await runtime.repository.loadMatchLog(match.id),
  );
  return {
    report: buildMatchReport({season, players}, analyzeMatch(storedState)),
    refused,
  };
}
