import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';

import {POSITIONS} from 'types/player';
import {ChoiceGroup, toggleValue} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {FormTextField} from 'components/TextField/FormTextField';
import {Toggle} from 'components/Toggle';
import {translate} from 'i18n';

import {useStyles} from './styles';
import type {PlayerEditViewModel} from './usePlayerEditViewModel';

export function PlayerFields({
  viewModel,
}: {
  viewModel: PlayerEditViewModel;
}): ReactElement {
  const styles = useStyles();
  const {control, setFocus} = viewModel.form;
  const isNewPlayer = viewModel.player === undefined;
  return (
    <Panel>
      <View style={styles.identityRow}>
        <View style={styles.jerseyField}>
          <FormTextField
            control={control}
            name="jersey"
            label={translate('roster.form.jersey')}
            placeholder={translate('roster.form.jerseyPlaceholder')}
            autoFocus={isNewPlayer}
            inputMode="numeric"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('name')}
          />
        </View>
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label={translate('roster.form.name')}
            placeholder={translate('roster.form.namePlaceholder')}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint={isNewPlayer ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={
              isNewPlayer ? viewModel.onSaveAndAddAnother : viewModel.onSave
            }
          />
        </View>
      </View>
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
