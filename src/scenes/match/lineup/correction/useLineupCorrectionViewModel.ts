import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import type {Match} from 'types/match';
import type {Refusal} from 'types/refusal';
import type {SetLog} from 'types/set';
import type {Conflict} from 'types/state';
import {useMatchState, type OpenMatch} from 'context/match';
import type {MatchAction} from 'operations/actions/types';
import {listCorrectionActions} from 'operations/lineupCorrection';
import {getRepairEffects} from 'rules/repairEffects';
import {extractSetSetup} from 'rules/setSetup';
import {useActionSubmission} from 'scenes/match/form-screen/useActionSubmission';
import {
  useLineupEditor,
  type LineupEditor,
} from 'scenes/match/lineup-editor/useLineupEditor';

interface LineupCorrectionViewModel {
  match: Match;
  editor: LineupEditor;
  /** Not empty while a correction waits for confirmation. */
  conflicts: Conflict[];
  refusal: Refusal | null;
  discardDialog: ReactElement | null;
  onSave: () => void;
  onSaveWithConflicts: () => void;
  onSaveAndRerotate: () => void;
  onDismissConflicts: () => void;
}

export function useLineupCorrectionViewModel(
  {recorder, players}: OpenMatch,
  set: SetLog,
): LineupCorrectionViewModel {
  const navigation = useNavigation();
  const state = useMatchState(recorder);
  const {match} = state.log;
  // Inactive players are offered too, since they can have played in this set.
  const editor = useLineupEditor(
    extractSetSetup(set),
    players,
    Math.max(match.rules.liberoLimit, set.liberoIds.length),
  );
  const {guard, refusal, submitActions} = useActionSubmission(
    recorder,
    editor.isDirty,
  );
  const [conflicts, setConflicts] = useState<Conflict[]>([]);
  const actions = editor.setup && listCorrectionActions(set, editor.setup);

  const saveCorrection = (...followingActions: MatchAction[]): void => {
    setConflicts([]);
    if (actions !== null) {
      submitActions(...actions, ...followingActions);
    }
  };

  const saveUnlessConflicting = (): void => {
    const preview = actions ? recorder.preview(...actions) : state;
    const newConflicts =
      typeof preview === 'string'
        ? []
        : getRepairEffects(state, preview, set.index).newConflicts;
    if (newConflicts.length > 0) {
      setConflicts(newConflicts);
    } else {
      saveCorrection();
    }
  };

  return {
    match,
    editor,
    conflicts,
    refusal,
    discardDialog: guard.dialog,
    onSave: editor.isDirty ? saveUnlessConflicting : navigation.goBack,
    onSaveWithConflicts: () => saveCorrection(),
    onSaveAndRerotate: () =>
      saveCorrection({type: 'rerotateSet', setIndex: set.index}),
    onDismissConflicts: () => setConflicts([]),
  };
}
