import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {PlayerEditViewModel} from './usePlayerEditViewModel';

export function SaveButtons({
  viewModel,
}: {
  viewModel: PlayerEditViewModel;
}): ReactElement {
  const styles = useStyles();
  const {player, isEntryComplete, isSaving} = viewModel;
  return (
    <>
      <Button
        tone={player ? 'accent' : 'outline'}
        label={translate(isEntryComplete ? 'roster.form.done' : 'common.save')}
        disabled={isSaving}
        onPress={isEntryComplete ? viewModel.onBack : viewModel.onSave}
        style={styles.saveButton}
      />
      {!player && (
        <Button
          tone="accent"
          label={translate('roster.form.saveAndAdd')}
          disabled={isSaving}
          onPress={viewModel.onSaveAndAddAnother}
          style={styles.saveAndAddButton}
        />
      )}
    </>
  );
}
