import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

interface PanelProps extends ViewProps {
  title?: string;
  hint?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

export function Panel({
  title,
  hint,
  actions,
  children,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      {title ? (
        <View style={styles.heading}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {actions}
          </View>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}
