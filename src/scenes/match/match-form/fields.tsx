import type {ReactElement} from 'react';
import {
  useController,
  useFormContext,
  type FieldPathByValue,
} from 'react-hook-form';

import {ChoiceGroup, type ChoiceOption} from 'components/ChoiceGroup';
import {FormTextField} from 'components/TextField/FormTextField';
import {Toggle} from 'components/Toggle';
import type {MatchSetupValues} from 'validation/matchSetup';

// Each field binds itself to the form of the nearest FormProvider.

interface LabelProps {
  label: string;
  hint?: string;
}

type ChoiceValue = string | number | null;

const MAX_DIGIT_COUNT = 3;

export function NumberField(
  props: LabelProps & {
    name: FieldPathByValue<MatchSetupValues, string>;
    placeholder?: string;
  },
): ReactElement {
  const {control} = useFormContext<MatchSetupValues>();
  return (
    <FormTextField
      {...props}
      control={control}
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={MAX_DIGIT_COUNT}
      selectTextOnFocus
    />
  );
}

export function ToggleField({
  name,
  ...labelProps
}: LabelProps & {
  name: FieldPathByValue<MatchSetupValues, boolean>;
}): ReactElement {
  const {field} = useController<MatchSetupValues, typeof name>({name});
  return (
    <Toggle {...labelProps} value={field.value} onChange={field.onChange} />
  );
}

export function ChoiceField({
  name,
  ...groupProps
}: LabelProps & {
  name: FieldPathByValue<MatchSetupValues, ChoiceValue>;
  options: readonly ChoiceOption<ChoiceValue>[];
}): ReactElement {
  const {field, fieldState} = useController<MatchSetupValues, typeof name>({
    name,
  });
  return (
    <ChoiceGroup
      {...groupProps}
      value={field.value}
      error={fieldState.error?.message}
      onSelect={field.onChange}
    />
  );
}
