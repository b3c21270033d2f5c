import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {MatchState, SetState} from 'types/state';
import {useMatchState, type OpenMatch} from 'context/match';
import {useServices} from 'context/services';
import type {MatchAction} from 'operations/actions/types';
import {findAdjustableSet} from 'rules/selectors';
import type {SeasonRoster} from 'stats/report';

export interface LiveSet extends SeasonRoster {
  state: MatchState;
  set: SetState;
  /** Returns to Live unless `action` is refused. The scene shows refusals from its own checks. */
  dispatchAndLeave: (action: MatchAction) => void;
}

/** Null once the set or match was ended by hand. A set that its score ended can still be caught up. */
export function useLiveSet({
  recorder,
  season,
  players,
}: OpenMatch): LiveSet | null {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const latestState = useMatchState(recorder);
  // The scene stays visible and touchable while it slides away, so it keeps its last state and ignores taps.
  const [stateAtExit, setStateAtExit] = useState<MatchState | null>(null);
  const state = stateAtExit ?? latestState;
  const set = findAdjustableSet(state);
  const dispatchAndLeave = (action: MatchAction): void => {
    if (stateAtExit === null && recorder.dispatch(action) === null) {
      setStateAtExit(state);
      haptics.confirmOutcome();
      navigation.goBack();
    }
  };
  return set && {season, players, state, set, dispatchAndLeave};
}
