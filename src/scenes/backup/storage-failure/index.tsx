import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {NewerDatabaseError, UnreadableMatchError} from 'repositories/errors';

import {ShareDatabaseButton} from './ShareDatabaseButton';
import {useStyles} from './styles';
import {UnreadableMatch} from './UnreadableMatch';

interface StorageFailureProps {
  error: Error;
  onRetry: () => void;
}

/** Also shown at startup, where neither the runtime nor the navigator exists. */
function UnreadableDatabase({
  error,
  onRetry,
}: StorageFailureProps): ReactElement {
  const styles = useStyles();
  const kind =
    error instanceof NewerDatabaseError ? 'newerDatabase' : 'damagedDatabase';
  return (
    <EmptyState
      title={translate(`startup.${kind}.title`)}
      hint={translate(`startup.${kind}.hint`)}>
      <View style={styles.actions}>
        <ShareDatabaseButton />
        <Button
          tone="outline"
          label={translate('common.tryAgain')}
          onPress={() => onRetry()}
        />
      </View>
    </EmptyState>
  );
}

export function StorageFailure({
  error,
  onRetry,
}: StorageFailureProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={useStyles().content}>
      {error instanceof UnreadableMatchError ? (
        <UnreadableMatch match={error.match} />
      ) : (
        <UnreadableDatabase error={error} onRetry={onRetry} />
      )}
    </ScrollView>
  );
}
