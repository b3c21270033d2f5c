import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import type {LogEntry, SetState} from 'types/state';
import {useRuntime} from 'context/services';
import {removeLastSet} from 'operations/actions/logUpdates';
import type {LogPosition} from 'rules/logPosition';
import {
  proposeDeletion,
  proposeLastSetDeletion,
} from 'scenes/match/repair/proposeDeletion';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';
import type {SceneNavigation} from 'scenes/routes';

import type {
  DialogRequest,
  EditableEvent,
  InsertableType,
} from './dialogRequests';

/** What a row or a conflict's fix can start. Each command replaces the open dialog. */
export interface LogCommands {
  openDialog: (request: DialogRequest) => void;
  closeDialog: () => void;
  showSet: (setIndex: number) => void;
  editEntry: (set: SetState, entry: LogEntry) => void;
  deleteEntry: (set: SetState, entry: LogEntry) => void;
  canDeleteSet: (set: SetState) => boolean;
  deleteSet: (set: SetState) => void;
  insertEvent: (type: InsertableType, position: LogPosition) => void;
  editLineup: (set: SetState) => void;
  editSettings: () => void;
  resumeMatch: () => void;
}

function createBlankEvent(
  type: Exclude<InsertableType, 'rally'>,
  id: string,
): EditableEvent {
  switch (type) {
    case 'barePoint':
      return {type, id, pointTo: 'us', cause: 'unrecorded'};
    case 'substitution':
      return {type, id, outId: '', inId: '', injury: false};
    case 'timeout':
      return {type, id, team: 'us'};
    case 'setEnd':
      return {type, id, winner: null};
  }
}

export function useLogCommands(
  match: RepairedMatch,
  setDialog: (request: DialogRequest | null) => void,
  setSetIndex: (setIndex: number) => void,
): LogCommands {
  const navigation = useNavigation<SceneNavigation>();
  const {ids} = useRuntime();
  return useMemo(() => {
    const matchId = match.state.log.match.id;
    const closeDialog = (): void => setDialog(null);
    const deleteEntry = (set: SetState, entry: LogEntry): void =>
      setDialog({
        type: 'proposal',
        proposal: proposeDeletion(set.log.index, entry, match),
      });
    return {
      openDialog: setDialog,
      closeDialog,
      deleteEntry,
      canDeleteSet: set =>
        set === match.state.sets.at(-1) &&
        removeLastSet(match.state.log) !== null,
      deleteSet: set =>
        setDialog({type: 'proposal', proposal: proposeLastSetDeletion(set)}),
      showSet(setIndex) {
        closeDialog();
        setSetIndex(setIndex);
      },
      editEntry(set, entry) {
        const {event} = entry;
        const isResult =
          event.type === 'scoreAdjustment' || event.type === 'setEnd';
        if (event.type === 'rally') {
          closeDialog();
          navigation.navigate('rallyEdit', {matchId, rallyId: event.id});
        } else if (event.type === 'liberoChange') {
          deleteEntry(set, entry);
        } else if (isResult && !set.log.recorded) {
          setDialog({type: 'setResult', set});
        } else {
          const eventIndex = set.entries.indexOf(entry);
          setDialog({type: 'event', position: {set, eventIndex}, event});
        }
      },
      insertEvent(type, position) {
        setSetIndex(position.set.log.index);
        if (type === 'rally') {
          closeDialog();
          navigation.navigate('rallyEdit', {
            matchId,
            setIndex: position.set.log.index,
            eventIndex: position.eventIndex,
          });
        } else {
          const event = createBlankEvent(type, ids.createId());
          setDialog({type: 'event', position, event});
        }
      },
      editLineup(set) {
        closeDialog();
        navigation.navigate('lineup', {matchId, setIndex: set.log.index});
      },
      editSettings() {
        closeDialog();
        navigation.navigate('matchSettings', {matchId});
      },
      resumeMatch() {
        match.recorder.dispatch({
          type: 'updateMatch',
          changes: {endedManually: false},
        });
        navigation.popTo('live', {matchId});
      },
    };
  }, [match, navigation, ids, setDialog, setSetIndex]);
}
