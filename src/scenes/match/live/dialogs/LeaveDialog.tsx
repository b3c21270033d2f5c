import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {translate} from 'i18n';

import type {LiveDialogProps} from './types';

export function LeaveDialog({onClose, onLeave}: LiveDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={translate('live.leave.title')}
      message={translate('live.leave.message')}
      confirmLabel={translate('live.leave.confirm')}
      dismissLabel={translate('live.leave.cancel')}
      onConfirm={onLeave}
      onDismiss={onClose}
    />
  );
}
