import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {RosterImportViewModel} from './useRosterImportViewModel';

export function SubmitButton({
  viewModel,
}: {
  viewModel: RosterImportViewModel;
}): ReactElement | null {
  const styles = useStyles();
  const {previewRows, includedCount, isBusy, source} = viewModel;
  if (previewRows) {
    return (
      <Button
        tone="accent"
        label={translate('rosterImport.preview.add', {count: includedCount})}
        disabled={includedCount === 0 || isBusy}
        onPress={viewModel.onSave}
        style={styles.submitButton}
      />
    );
  }
  return source === 'paste' ? (
    <Button
      tone="accent"
      label={translate('rosterImport.paste.preview')}
      onPress={viewModel.onPreviewPastedText}
      style={styles.submitButton}
    />
  ) : null;
}
