import {useNavigation} from '@react-navigation/native';
import {dequal} from 'dequal';
import {useMemo, useState, type ReactElement} from 'react';

import {OUTCOMES, type Outcome} from 'types/rally';
import type {Refusal} from 'types/refusal';
import type {SetSnapshot} from 'types/state';
import type {OpenMatch} from 'context/match';
import {formatEntryName} from 'formatting/logEntries';
import {formatScore} from 'formatting/numbers';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import {createSaveAction, previewRepair} from 'operations/repairs';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';
import {isOutcomePossible} from 'rules/outcomes';
import type {TouchChanges} from 'rules/rally/annotations';
import {countStoredTouchesFrom} from 'rules/rally/editing';
import type {RepairEffects} from 'rules/repairEffects';
import {proposeDeletion} from 'scenes/match/repair/proposeDeletion';
import type {RepairProposal} from 'scenes/match/repair/RepairDialog';
import {
  useRepairedMatch,
  type RepairedMatch,
} from 'scenes/match/repair/useRepairedMatch';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';

import type {EditTarget} from './findEditTarget';
import {useRallyDraft, type RallyDraft} from './useRallyDraft';

export type EditorDialog =
  | {type: 'touch'; targetIndex: number}
  /** `followingCount` stored touches stay after the inserted ones. */
  | {type: 'pad'; followingCount: number}
  | {type: 'proposal'; proposal: RepairProposal};

export interface RallyEditViewModel {
  match: RepairedMatch;
  title: string;
  subtitle: string;
  position: LogPosition;
  snapshot: SetSnapshot;
  draft: RallyDraft;
  description: string;
  enabledOutcomes: Outcome[];
  preview: RepairEffects | Refusal;
  canSave: boolean;
  dialog: EditorDialog | null;
  discardDialog: ReactElement | null;
  onBack: () => void;
  onCloseDialog: () => void;
  onOpenTouch: (targetIndex: number) => void;
  onChangeTouch: (targetIndex: number, changes: TouchChanges) => void;
  onInsertBefore: (targetIndex: number) => void;
  onAddTouches: () => void;
  onSave: () => void;
  /** Null for a rally that is being inserted. */
  onDelete: (() => void) | null;
  onApplied: () => void;
}

export function useRallyEditViewModel(
  openMatch: OpenMatch,
  {position, rally: initialRally, storedEntry}: EditTarget,
): RallyEditViewModel {
  const navigation = useNavigation();
  const match = useRepairedMatch(openMatch);
  const {recorder, state, playersById} = match;
  const draft = useRallyDraft(initialRally, position, state.log.match.rules);
  const {rally, analysis} = draft;
  const [dialog, setDialog] = useState<EditorDialog | null>(null);
  const hasChanges = !dequal(rally, initialRally);
  const discardGuard = useDiscardGuard(hasChanges);

  const setIndex = position.set.log.index;
  const snapshot = getSnapshotAt(position);
  const description = describeRally(analysis, playersById);
  const saveAction = useMemo(
    () => createSaveAction(position, rally),
    [position, rally],
  );
  const preview = useMemo(
    () => previewRepair(recorder, setIndex, [saveAction]),
    [recorder, setIndex, saveAction],
  );

  const leaveScene = (): void => {
    setDialog(null);
    discardGuard.allowLeaving();
    navigation.goBack();
  };
  const saveRally = (): void => {
    // A second press while the scene closes would insert the rally twice.
    if (typeof preview === 'string' || !navigation.isFocused()) {
      return;
    }
    if (preview.changesSetResult || preview.newConflicts.length > 0) {
      const proposal = {
        title: translate('rallyLog.editor.confirmSave'),
        message: description,
        setIndex,
        actions: [saveAction],
      };
      setDialog({type: 'proposal', proposal});
    } else if (recorder.dispatch(saveAction) === null) {
      leaveScene();
    }
  };

  return {
    match,
    title: storedEntry
      ? formatEntryName(storedEntry)
      : translate('rallyLog.editor.newRally'),
    subtitle: translate('rallyLog.editor.subtitle', {
      number: setIndex + 1,
      score: formatScore(snapshot.usScore, snapshot.themScore),
    }),
    position,
    snapshot,
    draft,
    description,
    enabledOutcomes: OUTCOMES.filter(outcome =>
      isOutcomePossible(outcome, rally),
    ),
    preview,
    canSave: hasChanges && typeof preview !== 'string',
    dialog,
    discardDialog: discardGuard.dialog,
    onBack: navigation.goBack,
    onCloseDialog: () => setDialog(null),
    onOpenTouch: targetIndex => setDialog({type: 'touch', targetIndex}),
    onChangeTouch: (targetIndex, changes) =>
      setDialog({
        type: 'touch',
        targetIndex: draft.changeTouch(targetIndex, changes),
      }),
    onInsertBefore: targetIndex =>
      setDialog({
        type: 'pad',
        followingCount: countStoredTouchesFrom(analysis, targetIndex),
      }),
    onAddTouches: () => setDialog({type: 'pad', followingCount: 0}),
    onSave: saveRally,
    onDelete:
      storedEntry &&
      (() =>
        setDialog({
          type: 'proposal',
          proposal: proposeDeletion(setIndex, storedEntry, match),
        })),
    onApplied: leaveScene,
  };
}
