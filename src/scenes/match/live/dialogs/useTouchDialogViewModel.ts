import {useState} from 'react';

import type {RallyAnalysis} from 'types/analysis';
import type {MatchLog} from 'types/match';
import type {MatchState} from 'types/state';
import {useMatchState} from 'context/match';
import {listAvailablePlayerIds} from 'rules/availablePlayers';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import type {TouchChanges} from 'rules/rally/annotations';
import {removeTouch} from 'rules/rally/editing';
import {findLatestRallyEntry} from 'rules/selectors';
import {useBoard} from 'scenes/match/live/board/context';
import {getLastSet} from 'scenes/match/live/model/liveView';

interface EditedRally {
  analysis: RallyAnalysis;
  playerIds: string[];
}

interface TouchDialogViewModel extends EditedRally {
  /** Opponent numbers tagged earlier in this match. */
  taggedNumbers: number[];
  onChangeTouch: (changes: TouchChanges) => void;
  onRemoveTouch: (touchIndex: number) => void;
}

function listTaggedNumbers({sets}: MatchLog): number[] {
  const touches = sets.flatMap(({events}) =>
    events.flatMap(event => (event.type === 'rally' ? event.touches : [])),
  );
  return [
    ...new Set(touches.flatMap(({opponentNumber}) => opponentNumber ?? [])),
  ].sort((left, right) => left - right);
}

function getEditedRally(state: MatchState): EditedRally {
  const set = getLastSet(state);
  const entry = findLatestRallyEntry(set);
  if (entry === null) {
    throw new Error(`Set index=${set.log.index} has no rally to edit`);
  }
  return {
    analysis: analyzeRallyEntry(entry, set.log, state.log.match.rules),
    playerIds: listAvailablePlayerIds(entry.before, set.log),
  };
}

export function useTouchDialogViewModel(
  targetIndex: number,
): TouchDialogViewModel {
  const {controller, recorder, onEditTouch} = useBoard();
  const state = useMatchState(recorder);
  const [taggedNumbers] = useState(() => listTaggedNumbers(state.log));
  const editedRally = getEditedRally(state);
  return {
    ...editedRally,
    taggedNumbers,
    onRemoveTouch(touchIndex) {
      const rally = removeTouch(editedRally.analysis.rally, touchIndex);
      controller.dispatch(
        rally.outcome === null && rally.touches.length === 0
          ? {type: 'deleteEvent', eventId: rally.id}
          : {type: 'replaceEvent', event: rally},
      );
    },
    onChangeTouch(changes) {
      const touchIndex =
        editedRally.analysis.touches[targetIndex]?.touchIndex ?? null;
      controller.dispatch({
        type: 'annotateTouch',
        rallyId: editedRally.analysis.rally.id,
        targetIndex,
        changes,
      });
      if (touchIndex !== null) {
        // A change can add or remove an implied touch before this one, which shifts its index.
        onEditTouch(
          getEditedRally(recorder.getState()).analysis.touches.findIndex(
            touch => touch.touchIndex === touchIndex,
          ),
        );
      }
    },
  };
}
