import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  /** Says what to do next. */
  hint: string;
}

export function EmptyState({
  title,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}
