import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Dialog} from 'components/Dialog';
import {formatRosterName} from 'formatting/seasons';
import {translate} from 'i18n';

import type {DeletionRequest, PlayerDeletion} from './usePlayerDeletion';

type DeletionDialogProps = DeletionRequest &
  Pick<PlayerDeletion, 'onConfirm' | 'onCancel'>;

export function DeletionDialog({
  player,
  isInMatches,
  onConfirm,
  onCancel,
}: DeletionDialogProps): ReactElement {
  const name = formatRosterName(player);
  if (!isInMatches) {
    return (
      <ConfirmDialog
        title={translate('roster.deletion.title', {name})}
        message={translate('roster.deletion.message')}
        confirmLabel={translate('common.delete')}
        onConfirm={() => onConfirm(player)}
        onDismiss={onCancel}
      />
    );
  }
  const title = translate('roster.deletion.blockedTitle', {name});
  return player.active ? (
    <ConfirmDialog
      title={title}
      message={translate('roster.deletion.blockedMessage')}
      confirmLabel={translate('roster.deletion.deactivate')}
      onConfirm={() => onConfirm(player)}
      onDismiss={onCancel}
    />
  ) : (
    <Dialog
      title={title}
      message={translate('roster.deletion.alreadyInactiveMessage')}
      onDismiss={onCancel}
    />
  );
}
