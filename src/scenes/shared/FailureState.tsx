import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import {isStorageError} from 'repositories/errors';
import {StorageFailure} from 'scenes/backup/storage-failure';

interface FailureStateProps {
  kind: 'loadFailed' | 'screenFailed';
  error: unknown;
  onRetry: () => void;
}

export function FailureState({
  kind,
  error,
  onRetry,
}: FailureStateProps): ReactElement {
  if (isStorageError(error)) {
    return <StorageFailure error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      title={translate(`common.${kind}.title`)}
      hint={translate(`common.${kind}.hint`, {reason: getErrorMessage(error)})}>
      <Button
        tone="accent"
        label={translate('common.tryAgain')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
