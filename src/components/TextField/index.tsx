import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {Field, type FieldProps} from 'components/Field';
import {colors} from 'configuration/colors';

import {useStyles} from './styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance="dark"
        placeholderTextColor={colors.textHint}
        selectionColor={colors.accentBright}
        {...inputProps}
        style={[styles.input, error ? styles.invalidInput : null, style]}
      />
    </Field>
  );
}
