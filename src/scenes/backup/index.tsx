import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {QueryContent} from 'scenes/shared/QueryContent';

import {CreatePanel} from './create-panel';
import {RestorePreviewScreen} from './preview';
import {RestorePanel} from './restore-panel';
import {useStyles} from './styles';
import {useBackupViewModel} from './useBackupViewModel';

export function BackupScene(props: SceneProps<'backup'>): ReactElement {
  const styles = useStyles();
  const viewModel = useBackupViewModel(props);
  const {preview, restoreResult} = viewModel;
  if (preview) {
    return (
      <RestorePreviewScreen
        preview={preview}
        onCancel={viewModel.onCancelPreview}
        onRestored={viewModel.onRestored}
      />
    );
  }
  const resultDialog = restoreResult && (
    <ConfirmDialog
      title={translate('backup.restore.doneTitle')}
      message={translate(
        restoreResult.playerCount === 0 && restoreResult.matchCount > 0
          ? 'backup.restore.doneMatches'
          : 'backup.restore.done',
        {
          matches: translate('backup.matchCount', {
            count: restoreResult.matchCount,
          }),
          players: translate('backup.playerCount', {
            count: restoreResult.playerCount,
          }),
        },
      )}
      confirmLabel={translate('backup.restore.openSeason')}
      dismissLabel={translate('common.close')}
      onConfirm={() => viewModel.onOpenSeason(restoreResult.seasonId)}
      onDismiss={viewModel.onDismissResult}
    />
  );
  return (
    <Screen
      title={translate('backup.title')}
      onBack={props.navigation.goBack}
      dialog={resultDialog}>
      <View style={styles.columns}>
        <View style={styles.column}>
          <QueryContent query={viewModel.targetsQuery}>
            {targets => <CreatePanel targets={targets} />}
          </QueryContent>
        </View>
        <View style={styles.column}>
          <RestorePanel onPreview={viewModel.onPreview} />
        </View>
      </View>
    </Screen>
  );
}
