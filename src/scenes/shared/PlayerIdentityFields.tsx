import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';

import {FormTextField} from 'components/TextField/FormTextField';
import {translate} from 'i18n';
import type {PlayerValues} from 'validation/player';

import {useStyles} from './styles';

interface PlayerIdentityFieldsProps {
  autoFocus?: boolean;
  nameInputProps: TextInputProps;
}

/** A player's number and name. Needs a `FormProvider`. */
export function PlayerIdentityFields({
  autoFocus,
  nameInputProps,
}: PlayerIdentityFieldsProps): ReactElement {
  const styles = useStyles();
  const {control, setFocus} = useFormContext<PlayerValues>();
  return (
    <View style={styles.identityRow}>
      <View style={styles.jerseyField}>
        <FormTextField
          control={control}
          name="jersey"
          label={translate('roster.form.jersey')}
          placeholder={translate('roster.form.jerseyPlaceholder')}
          autoFocus={autoFocus}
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
          {...nameInputProps}
        />
      </View>
    </View>
  );
}
