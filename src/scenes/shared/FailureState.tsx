import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';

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
