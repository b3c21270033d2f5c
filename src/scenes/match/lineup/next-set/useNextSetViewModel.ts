import type {ReactElement} from 'react';

import type {Refusal} from 'types/refusal';
import type {MatchState} from 'types/state';
import {useMatchState, type OpenMatch} from 'context/match';
import {proposeSetDraft} from 'rules/lineupDraft';
import {useActionSubmission} from 'scenes/match/form-screen/useActionSubmission';
import {
  useLineupEditor,
  type LineupEditor,
} from 'scenes/match/lineup-editor/useLineupEditor';

interface NextSetViewModel {
  state: MatchState;
  editor: LineupEditor;
  refusal: Refusal | null;
  discardDialog: ReactElement | null;
  onStart: () => void;
}

export function useNextSetViewModel(
  {recorder, players}: OpenMatch,
  setIndex: number,
): NextSetViewModel {
  const state = useMatchState(recorder);
  const {match} = state.log;
  const activePlayers = players.filter(({active}) => active);
  const editor = useLineupEditor(
    proposeSetDraft(state, setIndex, activePlayers),
    activePlayers,
    match.rules.liberoLimit,
  );
  const {guard, refusal, submitActions} = useActionSubmission(
    recorder,
    editor.isDirty,
  );
  return {
    state,
    editor,
    refusal,
    discardDialog: guard.dialog,
    onStart: () => {
      if (editor.setup !== null) {
        submitActions({type: 'startSet', setup: editor.setup});
      }
    },
  };
}
