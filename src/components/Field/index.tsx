import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="assertive"
          variant="label"
          tone="accent">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
