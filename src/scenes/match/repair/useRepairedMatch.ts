import {useMemo} from 'react';

import type {MatchState} from 'types/state';
import {useMatchState, usePlayersById, type OpenMatch} from 'context/match';
import type {MatchNames} from 'formatting/logEntries';
import {getTeamNames} from 'formatting/names';

/** What every part of the Rally Log and the rally editor reads. */
export interface RepairedMatch extends OpenMatch, MatchNames {
  state: MatchState;
}

export function useRepairedMatch({
  recorder,
  season,
  players,
}: OpenMatch): RepairedMatch {
  const state = useMatchState(recorder);
  const playersById = usePlayersById(players);
  return useMemo(
    () => ({
      recorder,
      season,
      players,
      state,
      playersById,
      teamNames: getTeamNames(season, state.log.match.opponent),
    }),
    [recorder, season, players, state, playersById],
  );
}
