import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';

import type {Player, PlayersById} from 'types/player';
import type {MatchState} from 'types/state';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {loadSeasonRoster} from 'operations/roster';
import {indexPlayersById} from 'rules/playersById';
import type {SeasonRoster} from 'stats/report';

import {useStoredQuery} from './queries';

export interface OpenMatch extends SeasonRoster {
  recorder: MatchRecorder;
}

export function useOpenMatchQuery(matchId: string): UseQueryResult<OpenMatch> {
  return useStoredQuery(['openMatch', matchId], async runtime => {
    const recorder = await runtime.recorders.openRecorder(matchId);
    const roster = await loadSeasonRoster(
      runtime,
      recorder.getState().log.match.seasonId,
    );
    return {...roster, recorder};
  });
}

export function useMatchState(recorder: MatchRecorder): MatchState {
  return useSyncExternalStore(recorder.subscribe, recorder.getState);
}

export function usePlayersById(players: readonly Player[]): PlayersById {
  return useMemo(() => indexPlayersById(players), [players]);
}
