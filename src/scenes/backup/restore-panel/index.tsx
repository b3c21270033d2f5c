import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import type {RestorePreview} from 'operations/backup/previewRestore';
import {FailureNotice} from 'scenes/backup/FailureNotice';
import {ProgressRow} from 'scenes/backup/ProgressRow';

import {useRestorePanelViewModel} from './useRestorePanelViewModel';

export function RestorePanel({
  onPreview,
}: {
  onPreview: (preview: RestorePreview) => void;
}): ReactElement {
  const viewModel = useRestorePanelViewModel(onPreview);
  const {fileName, error} = viewModel;
  return (
    <Panel
      title={translate('backup.restore.title')}
      hint={translate('backup.restore.hint')}>
      {error ? (
        <FailureNotice
          error={error}
          title={
            fileName === null
              ? translate('backup.restore.failedTitle')
              : translate('backup.restore.refusedTitle', {fileName})
          }
          message={translate('backup.restore.refused', {
            reason: getErrorMessage(error),
          })}
        />
      ) : (
        <Text>{translate('backup.restore.explanation')}</Text>
      )}
      {viewModel.isChecking ? (
        <ProgressRow task="checking" progress={viewModel.progress} />
      ) : (
        <Button
          tone="outline"
          icon={FolderOpen}
          label={translate('backup.restore.chooseFile')}
          disabled={viewModel.isDisabled}
          onPress={viewModel.onChooseFile}
        />
      )}
    </Panel>
  );
}
