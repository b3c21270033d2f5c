import type {ReactElement} from 'react';
import {Controller, FormProvider} from 'react-hook-form';

import {POSITIONS} from 'types/player';
import {ChoiceGroup, toggleValue} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {Toggle} from 'components/Toggle';
import {translate} from 'i18n';
import {PlayerIdentityFields} from 'scenes/shared/PlayerIdentityFields';

import type {PlayerEditViewModel} from './usePlayerEditViewModel';

export function PlayerFields({
  viewModel,
}: {
  viewModel: PlayerEditViewModel;
}): ReactElement {
  const {control} = viewModel.form;
  const isNewPlayer = viewModel.player === undefined;
  return (
    <Panel>
      <FormProvider {...viewModel.form}>
        <PlayerIdentityFields
          autoFocus={isNewPlayer}
          nameInputProps={{
            enterKeyHint: isNewPlayer ? 'next' : 'done',
            submitBehavior: 'submit',
            onSubmitEditing: isNewPlayer
              ? viewModel.onSaveAndAddAnother
              : viewModel.onSave,
          }}
        />
      </FormProvider>
      <Controller
        control={control}
        name="positions"
        render={({field}) => (
          <ChoiceGroup
            label={translate('roster.form.positions')}
            options={POSITIONS.map(value => ({
              value,
              label: translate(`volleyball.positions.${value}`),
            }))}
            value={field.value}
            onSelect={position =>
              field.onChange(toggleValue(field.value, position))
            }
          />
        )}
      />
      {!isNewPlayer && (
        <Controller
          control={control}
          name="active"
          render={({field}) => (
            <Toggle
              label={translate('roster.form.active')}
              hint={translate('roster.form.activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Panel>
  );
}
