import {usePreventRemove} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {useStoredMutation} from 'context/queries';
import {applyRestore, type RestoreResult} from 'operations/backup/applyRestore';
import {
  DEFAULT_RESTORE_CHOICES,
  shouldRestore,
  type Comparison,
  type RestoreChoices,
} from 'operations/backup/compareVersions';
import {planRoster, type JerseyConflict} from 'operations/backup/planRoster';
import type {RestorePreview} from 'operations/backup/previewRestore';
import type {Progress} from 'operations/timeSlices';

import {listChanges, type Change} from './changes';

export interface RestorePreviewProps {
  preview: RestorePreview;
  onCancel: () => void;
  onRestored: (result: RestoreResult) => void;
}

export interface RestorePreviewViewModel {
  changes: Change[];
  playerComparisons: Comparison[];
  jerseyConflicts: JerseyConflict[];
  choices: RestoreChoices;
  canRestore: boolean;
  isRestoring: boolean;
  progress: Progress | null;
  error: Error | null;
  onChoose: (
    question: keyof RestoreChoices,
    id: string,
    answer: boolean,
  ) => void;
  onRestore: () => void;
  onBack: () => void;
}

export function useRestorePreviewViewModel({
  preview,
  onCancel,
  onRestored,
}: RestorePreviewProps): RestorePreviewViewModel {
  const [choices, setChoices] = useState(DEFAULT_RESTORE_CHOICES);
  const [progress, setProgress] = useState<Progress | null>(null);
  const changes = useMemo(() => listChanges(preview), [preview]);
  const restore = useStoredMutation<void, RestoreResult>(runtime =>
    applyRestore(runtime, preview, choices, setProgress),
  );
  const onBack = (): void => {
    if (!restore.isPending) {
      onCancel();
    }
  };
  // The back gesture and Android's back button close the preview, not the scene.
  usePreventRemove(true, onBack);
  const {jerseyConflicts} = planRoster(preview, choices);
  const mergedIds = jerseyConflicts
    .filter(({replacementNumber}) => replacementNumber === null)
    .map(({incoming}) => incoming.id);
  return {
    changes: changes.filter(({id}) => !mergedIds.includes(id)),
    // A merge updates a player on this device and adds none.
    playerComparisons: preview.players.map(({id, relation}) => ({
      id,
      relation: mergedIds.includes(id) ? 'newer' : relation,
    })),
    jerseyConflicts,
    choices,
    canRestore: changes.some(change => shouldRestore(change, choices)),
    isRestoring: restore.isPending,
    progress,
    error: restore.error,
    onChoose(question, id, answer) {
      if (!restore.isPending) {
        setChoices({
          ...choices,
          [question]: {...choices[question], [id]: answer},
        });
      }
    },
    onRestore: () => restore.mutate(undefined, {onSuccess: onRestored}),
    onBack,
  };
}
