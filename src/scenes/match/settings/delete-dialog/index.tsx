import type {ReactElement} from 'react';

import type {Match} from 'types/match';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Notice} from 'components/Notice';
import {formatMatchDate} from 'formatting/dates';
import {translate} from 'i18n';
import type {DiscardGuard} from 'scenes/shared/useDiscardGuard';

import {useDeleteMatchViewModel} from './useDeleteMatchViewModel';

interface DeleteMatchDialogProps {
  match: Match;
  guard: DiscardGuard;
  onDismiss: () => void;
}

export function DeleteMatchDialog({
  match: {id, opponent, date},
  guard,
  onDismiss,
}: DeleteMatchDialogProps): ReactElement {
  const {isDeleting, errorMessage, onConfirm} = useDeleteMatchViewModel(
    id,
    guard,
  );
  return (
    <ConfirmDialog
      title={translate('matchSetup.settings.deleteTitle', {opponent})}
      message={translate('matchSetup.settings.deleteMessage', {
        date: formatMatchDate(date),
      })}
      confirmLabel={translate('common.delete')}
      confirmDisabled={isDeleting}
      onConfirm={onConfirm}
      onDismiss={() => {
        // The dialog must stay mounted to close the match's scenes afterwards.
        if (!isDeleting) {
          onDismiss();
        }
      }}>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}
