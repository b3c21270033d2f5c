import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Notice} from 'components/Notice';
import {FormTextField} from 'components/TextField/FormTextField';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {NewPlayerViewModel} from './useNewPlayerViewModel';

interface NewPlayerDialogProps {
  viewModel: NewPlayerViewModel;
  onDismiss: () => void;
}

export function NewPlayerDialog({
  viewModel: {form, inactivePlayer, isSaving, failureMessage, onSubmit},
  onDismiss,
}: NewPlayerDialogProps): ReactElement {
  const styles = useStyles();
  const {control, setFocus} = form;
  // Dialog dismisses the keyboard when it mounts, which would undo autoFocus.
  useEffect(() => setFocus('jersey'), [setFocus]);
  return (
    <ConfirmDialog
      title={translate('substitution.newPlayer.title')}
      confirmLabel={translate(
        inactivePlayer
          ? 'substitution.newPlayer.reactivate'
          : 'substitution.newPlayer.confirm',
      )}
      confirmDisabled={isSaving}
      onConfirm={onSubmit}
      onDismiss={onDismiss}>
      <View style={styles.fields}>
        <View style={styles.jerseyField}>
          <FormTextField
            control={control}
            name="jersey"
            label={translate('roster.form.jersey')}
            placeholder={translate('roster.form.jerseyPlaceholder')}
            keyboardType="number-pad"
          />
        </View>
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label={translate('roster.form.name')}
            placeholder={
              inactivePlayer?.name ?? translate('roster.form.namePlaceholder')
            }
            readOnly={inactivePlayer !== undefined}
            autoCapitalize="words"
          />
        </View>
      </View>
      {inactivePlayer && (
        <Notice
          message={translate('substitution.newPlayer.inactive', {
            player:
              inactivePlayer.name || translate('roster.errors.anotherPlayer'),
          })}
        />
      )}
      {failureMessage !== null && (
        <Notice tone="error" message={failureMessage} />
      )}
    </ConfirmDialog>
  );
}
