import type {ReactElement} from 'react';
import {FlatList, ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {describeSaveFailure} from 'formatting/errors';
import {translate} from 'i18n';
import {shouldRestore} from 'operations/backup/compareVersions';
import {FailureNotice} from 'scenes/backup/FailureNotice';
import {ProgressRow} from 'scenes/backup/ProgressRow';
import {useTokens} from 'theme';

import {ChangeCard} from './change-card';
import {JerseyConflictCard} from './change-card/JerseyConflictCard';
import {useStyles} from './styles';
import {PreviewSummary} from './summary';
import {
  useRestorePreviewViewModel,
  type RestorePreviewProps,
  type RestorePreviewViewModel,
} from './useRestorePreviewViewModel';

function PreviewActions({
  viewModel,
}: {
  viewModel: RestorePreviewViewModel;
}): ReactElement {
  if (viewModel.isRestoring) {
    return <ProgressRow task="restoring" progress={viewModel.progress} />;
  }
  if (!viewModel.canRestore) {
    return (
      <>
        {viewModel.changes.length > 0 && (
          <Text variant="caption" tone="muted" align="center">
            {translate('backup.preview.keepsEverything')}
          </Text>
        )}
        <Button
          tone="outline"
          label={translate('common.close')}
          onPress={viewModel.onBack}
        />
      </>
    );
  }
  return (
    <>
      {viewModel.error && (
        <FailureNotice
          error={viewModel.error}
          title={translate('backup.restore.failedTitle')}
          message={describeSaveFailure(viewModel.error)}
        />
      )}
      <Button
        tone="accent"
        label={translate('backup.preview.confirm')}
        onPress={viewModel.onRestore}
      />
    </>
  );
}

export function RestorePreviewScreen(props: RestorePreviewProps): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const viewModel = useRestorePreviewViewModel(props);
  const summary = (
    <PreviewSummary
      preview={props.preview}
      players={viewModel.playerComparisons}
    />
  );
  const actions = <PreviewActions viewModel={viewModel} />;
  const jerseyCards = viewModel.jerseyConflicts.map(conflict => (
    <JerseyConflictCard
      key={conflict.incoming.id}
      conflict={conflict}
      onChoose={answer =>
        viewModel.onChoose('isSamePlayer', conflict.incoming.id, answer)
      }
    />
  ));
  return (
    <Screen
      title={translate('backup.preview.title')}
      onBack={viewModel.onBack}
      scrolls={false}>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.column}>
            <ScrollView tabIndex={0} style={styles.summary}>
              {summary}
            </ScrollView>
            {actions}
          </View>
        )}
        <View style={styles.column}>
          <FlatList
            tabIndex={0}
            data={viewModel.changes}
            contentContainerStyle={styles.list}
            ListHeaderComponentStyle={styles.list}
            ListHeaderComponent={
              isWide && jerseyCards.length === 0 ? null : (
                <>
                  {!isWide && summary}
                  {jerseyCards}
                </>
              )
            }
            ListEmptyComponent={
              viewModel.canRestore ? null : (
                <Notice
                  message={translate('backup.preview.nothingToRestore')}
                />
              )
            }
            renderItem={({item}) => (
              <ChangeCard
                change={item}
                usesBackup={shouldRestore(item, viewModel.choices)}
                onChoose={answer =>
                  viewModel.onChoose('useBackup', item.id, answer)
                }
              />
            )}
          />
          {!isWide && actions}
        </View>
      </View>
    </Screen>
  );
}
