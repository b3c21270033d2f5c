import {useEffect, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {PlayerIdentityFields} from 'scenes/shared/PlayerIdentityFields';

import type {NewPlayerViewModel} from './useNewPlayerViewModel';

interface NewPlayerDialogProps {
  viewModel: NewPlayerViewModel;
  onDismiss: () => void;
}

export function NewPlayerDialog({
  viewModel: {form, inactivePlayer, isSaving, failureMessage, onSubmit},
  onDismiss,
}: NewPlayerDialogProps): ReactElement {
  const {setFocus} = form;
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
      <FormProvider {...form}>
        <PlayerIdentityFields
          nameInputProps={
            inactivePlayer
              ? {placeholder: inactivePlayer.name, readOnly: true}
              : {
                  enterKeyHint: 'done',
                  onSubmitEditing: isSaving ? undefined : onSubmit,
                }
          }
        />
      </FormProvider>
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
