import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Keyboard, ScrollView, View} from 'react-native';

import type {Match} from 'types/match';
import {Chip} from 'components/Chip';
import {FormTextField} from 'components/TextField/FormTextField';
import {translate} from 'i18n';
import type {MatchFormValues} from 'validation/match';

import {useStyles} from './styles';
import {listSuggestions} from './suggestions';

export interface SuggestionProps {
  /** The matches whose opponents and tournaments are suggested. */
  earlierMatches?: readonly Match[];
}

interface NameFieldProps extends SuggestionProps {
  name: 'opponent' | 'tournament';
}

export function NameField({
  name,
  earlierMatches = [],
}: NameFieldProps): ReactElement {
  const styles = useStyles();
  const {control, setValue} = useFormContext<MatchFormValues>();
  const text = useWatch({control, name});
  const suggestions = listSuggestions(
    earlierMatches.map(match => match[name]),
    text,
  );
  const selectSuggestion = (suggestion: string): void => {
    setValue(name, suggestion, {shouldDirty: true, shouldValidate: true});
    Keyboard.dismiss();
  };
  return (
    <View style={styles.nameField}>
      <FormTextField
        control={control}
        name={name}
        label={translate(`matchSetup.${name}.label`)}
        placeholder={translate(`matchSetup.${name}.placeholder`)}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          accessibilityLabel={translate(`matchSetup.${name}.suggestions`)}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              selected={suggestion === text}
              onPress={() => selectSuggestion(suggestion)}
              style={styles.suggestion}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
