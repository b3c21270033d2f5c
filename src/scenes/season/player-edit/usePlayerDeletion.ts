import type {Player} from 'types/player';
import {useStoredMutation} from 'context/queries';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import {isPlayerInMatches, removePlayer} from 'operations/roster';

export interface DeletionRequest {
  player: Player;
  isInMatches: boolean;
}

export interface PlayerDeletion {
  /** Defined while the confirmation is open. */
  request: DeletionRequest | undefined;
  failureMessage: string | null;
  onRequest: (player: Player) => void;
  onConfirm: (player: Player) => void;
  onCancel: () => void;
}

/** Checks the matches before confirming, so that the dialog states what will really happen. */
export function usePlayerDeletion(onRemoved: () => void): PlayerDeletion {
  const checkMutation = useStoredMutation(async (runtime, player: Player) => ({
    player,
    isInMatches: await isPlayerInMatches(runtime, player),
  }));
  const removeMutation = useStoredMutation(removePlayer);
  const error = checkMutation.error ?? removeMutation.error;
  return {
    request: checkMutation.data,
    failureMessage:
      error &&
      translate('roster.deletion.failed', {reason: getErrorMessage(error)}),
    onRequest: checkMutation.mutate,
    onConfirm: player => {
      checkMutation.reset();
      removeMutation.mutate(player, {onSuccess: onRemoved});
    },
    onCancel: checkMutation.reset,
  };
}
