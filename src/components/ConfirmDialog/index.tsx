import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Dialog, type DialogProps} from 'components/Dialog';
import {translate} from 'i18n';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  confirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  confirmDisabled,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      dismissLabel={translate('common.cancel')}
      {...dialogProps}
      actions={
        <Button
          tone="accent"
          label={confirmLabel}
          disabled={confirmDisabled}
          onPress={() => onConfirm()}
        />
      }
    />
  );
}
