import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

import type {Conflict, SetState} from 'types/state';
import type {OpenMatch} from 'context/match';
import {findConflicts} from 'rules/conflicts';
import type {LogPosition} from 'rules/logPosition';
import {canResumeMatch} from 'rules/repairEffects';
import {
  useRepairedMatch,
  type RepairedMatch,
} from 'scenes/match/repair/useRepairedMatch';
import type {SceneNavigation} from 'scenes/routes';
import type {AnalyzedRally} from 'stats/analyzeMatch';

import type {DialogRequest} from './dialogRequests';
import {useLogCommands, type LogCommands} from './useLogCommands';

export interface RallyLogViewModel {
  match: RepairedMatch;
  /** Undefined before the first set. */
  set: SetState | undefined;
  conflicts: Conflict[];
  canResume: boolean;
  canUndo: boolean;
  isInserting: boolean;
  isNewestFirst: boolean;
  dialog: DialogRequest | null;
  commands: LogCommands;
  onBack: () => void;
  onPressRally: (rally: AnalyzedRally) => void;
  onPressGap: (position: LogPosition) => void;
  onToggleInserting: () => void;
  onToggleOrder: () => void;
  onUndo: () => void;
}

export function useRallyLogViewModel(
  openMatch: OpenMatch,
  initialSetIndex: number | undefined,
): RallyLogViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const match = useRepairedMatch(openMatch);
  const {state, recorder} = match;
  const matchId = state.log.match.id;
  // Undo restores a log by identity, so any other log holds a correction made since this scene opened.
  const [initialLog] = useState(state.log);
  const [setIndex, setSetIndex] = useState(
    initialSetIndex ?? state.sets.length - 1,
  );
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [isInserting, setIsInserting] = useState(false);
  const [isNewestFirst, setIsNewestFirst] = useState(true);

  return {
    match,
    set: state.sets[setIndex] ?? state.sets.at(-1),
    conflicts: useMemo(() => findConflicts(state), [state]),
    canResume: useMemo(() => canResumeMatch(state), [state]),
    canUndo: state.log !== initialLog,
    isInserting,
    isNewestFirst,
    dialog,
    commands: useLogCommands(match, setDialog, setSetIndex),
    onBack: navigation.goBack,
    onPressRally: useCallback(
      ({entry}) =>
        navigation.navigate('rallyEdit', {matchId, rallyId: entry.event.id}),
      [navigation, matchId],
    ),
    onPressGap: useCallback(position => {
      setIsInserting(false);
      setDialog({type: 'insertion', position});
    }, []),
    onToggleInserting: () => setIsInserting(!isInserting),
    onToggleOrder: () => setIsNewestFirst(!isNewestFirst),
    onUndo() {
      // A second press can arrive before the button is disabled.
      if (recorder.getState().log === initialLog) {
        return;
      }
      recorder.undo();
      const restoredSet = recorder
        .getState()
        .log.sets.find(set => !state.log.sets.includes(set));
      setSetIndex(restoredSet?.index ?? setIndex);
    },
  };
}
