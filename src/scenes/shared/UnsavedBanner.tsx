import {useSyncExternalStore, type ReactElement} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useRuntime} from 'context/services';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';

import {useStyles} from './styles';

export function UnsavedBanner(): ReactElement | null {
  const styles = useStyles();
  const {writeQueue} = useRuntime();
  const failure = useSyncExternalStore(
    writeQueue.subscribe,
    writeQueue.getState,
  );
  return (
    failure && (
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={styles.unsavedBanner}>
        <Notice
          tone="error"
          title={translate('common.unsaved.title', {
            count: failure.unsavedCount,
          })}
          message={`${translate('common.unsaved.hint')} (${getErrorMessage(failure.error)})`}
          action={
            <Button
              tone="light"
              label={translate('common.unsaved.retry')}
              onPress={writeQueue.flush}
            />
          }
        />
      </SafeAreaView>
    )
  );
}
