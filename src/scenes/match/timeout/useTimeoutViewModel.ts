import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

import type {MatchRules} from 'types/match';
import {TEAMS, type Team} from 'types/rally';
import type {SetState} from 'types/state';
import {useServices} from 'context/services';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {listTeamsInTimeout} from 'rules/currentTimeouts';
import {findLiveSet} from 'rules/selectors';
import {countTimeoutsLeft} from 'rules/timeouts';

export interface ExtraTimeout {
  team: Team;
  reason: 'noneLeft' | 'repeated';
}

export interface TimeoutViewModel {
  /** The teams charged since the card opened. */
  chargedTeams: Team[];
  /** Also true when the card is reopened during a timeout that was already charged. */
  isTimeoutRecorded: boolean;
  /** The timeout that awaits confirmation. */
  extraTimeout: ExtraTimeout | null;
  /** True while the user is asked whose timeout it was, having gone back without charging one. */
  isExitPending: boolean;
  onCharge: (team: Team) => void;
  onConfirmCharge: (team: Team) => void;
  onUndo: () => void;
  onExit: () => void;
  onDismissDialog: () => void;
}

export function useTimeoutViewModel(
  recorder: MatchRecorder,
  set: SetState,
  rules: MatchRules,
): TimeoutViewModel {
  const navigation = useNavigation();
  const {haptics} = useServices();
  const [initialCounts] = useState(set.current.timeoutCounts);
  const [extraTimeout, setExtraTimeout] = useState<ExtraTimeout | null>(null);
  const [isExitPending, setIsExitPending] = useState(false);
  const isExiting = useRef(false);
  const teamsInTimeout = listTeamsInTimeout(set);
  const isTimeoutRecorded = teamsInTimeout.length > 0;

  usePreventRemove(!isTimeoutRecorded, ({data}) => {
    if (isExiting.current) {
      navigation.dispatch(data.action);
    } else {
      setIsExitPending(true);
    }
  });

  // Reads the recorder rather than `set`, because a bounced tap can arrive before the next render.
  function isCharged(team: Team): boolean {
    const latestSet = findLiveSet(recorder.getState()) ?? set;
    return latestSet.current.timeoutCounts[team] > initialCounts[team];
  }

  function exitScene(): void {
    if (!isExiting.current) {
      isExiting.current = true;
      navigation.goBack();
    }
  }

  function recordTimeout(team: Team): void {
    if (!isCharged(team)) {
      recorder.dispatch({type: 'recordTimeout', team});
      haptics.confirmOutcome();
    }
    setExtraTimeout(null);
    if (isExitPending) {
      exitScene();
    }
  }

  function requestTimeout(team: Team): void {
    if (isCharged(team)) {
      return;
    }
    if (countTimeoutsLeft(set.current, rules, team) === 0) {
      setExtraTimeout({team, reason: 'noneLeft'});
    } else if (teamsInTimeout.includes(team)) {
      setExtraTimeout({team, reason: 'repeated'});
    } else {
      recordTimeout(team);
    }
  }

  return {
    chargedTeams: TEAMS.filter(isCharged),
    isTimeoutRecorded,
    extraTimeout,
    isExitPending,
    onCharge: requestTimeout,
    onConfirmCharge: recordTimeout,
    onUndo: () => {
      if (TEAMS.some(isCharged)) {
        recorder.undo();
      }
    },
    onExit: exitScene,
    onDismissDialog: () => {
      setExtraTimeout(null);
      setIsExitPending(false);
    },
  };
}
