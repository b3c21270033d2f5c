import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {MatchLabel} from 'types/backup';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Notice} from 'components/Notice';
import {describeSaveFailure} from 'formatting/errors';
import {formatMatchLabel} from 'formatting/matchLabels';
import {translate} from 'i18n';

import {ShareDatabaseButton} from './ShareDatabaseButton';
import {useStyles} from './styles';
import {useUnreadableMatchViewModel} from './useUnreadableMatchViewModel';

/** It confirms a delete in place, because the scene that it stands in for owns the dialog slot. */
export function UnreadableMatch({match}: {match: MatchLabel}): ReactElement {
  const styles = useStyles();
  const viewModel = useUnreadableMatchViewModel(match.id);
  const titleValues = {match: formatMatchLabel(match)};
  if (viewModel.isConfirmingDelete) {
    return (
      <EmptyState
        title={translate('startup.deleteMatch.title', titleValues)}
        hint={translate('startup.deleteMatch.hint')}>
        <View style={styles.actions}>
          {viewModel.deleteError && (
            <Notice
              tone="error"
              message={describeSaveFailure(viewModel.deleteError)}
            />
          )}
          <Button
            tone="accent"
            label={translate('common.delete')}
            disabled={viewModel.isDeleting}
            onPress={viewModel.onConfirmDelete}
          />
          <Button
            tone="outline"
            label={translate('common.cancel')}
            onPress={viewModel.onCancelDelete}
          />
        </View>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={translate('startup.unreadableMatch.title', titleValues)}
      hint={translate('startup.unreadableMatch.hint')}>
      <View style={styles.actions}>
        <ShareDatabaseButton />
        <Button
          label={translate('startup.openBackup')}
          onPress={viewModel.onOpenBackup}
        />
        <Button
          tone="outline"
          label={translate('startup.deleteMatch.button')}
          onPress={viewModel.onRequestDelete}
        />
      </View>
    </EmptyState>
  );
}
