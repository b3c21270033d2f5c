import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {Field, type FieldProps} from 'components/Field';

import {useStyles} from './styles';

type ChoiceValue = string | number | boolean | null;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  /** An array makes it a multiple choice. */
  value: Value | readonly Value[] | undefined;
  /** Called with the option that was pressed, whether or not it was selected. */
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends ChoiceValue>({
  options,
  value,
  onSelect,
  ...fieldProps
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  return (
    <Field {...fieldProps}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={fieldProps.label}
        style={styles.options}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={
              isMultiple ? value.includes(option.value) : value === option.value
            }
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
