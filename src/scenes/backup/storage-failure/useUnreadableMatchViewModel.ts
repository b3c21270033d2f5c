import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useStoredMutation} from 'context/queries';
import {deleteMatch} from 'operations/matches';
import type {SceneNavigation} from 'scenes/routes';

interface UnreadableMatchViewModel {
  isConfirmingDelete: boolean;
  isDeleting: boolean;
  deleteError: Error | null;
  onOpenBackup: () => void;
  onRequestDelete: () => void;
  onCancelDelete: () => void;
  onConfirmDelete: () => void;
}

export function useUnreadableMatchViewModel(
  matchId: string,
): UnreadableMatchViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletion = useStoredMutation(deleteMatch);
  return {
    isConfirmingDelete,
    isDeleting: deletion.isPending,
    deleteError: deletion.error,
    onOpenBackup: () => navigation.push('backup', {}),
    onRequestDelete: () => setIsConfirmingDelete(true),
    onCancelDelete: () => setIsConfirmingDelete(false),
    onConfirmDelete: () =>
      deletion.mutate(matchId, {onSuccess: () => navigation.goBack()}),
  };
}
