import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

interface PanelProps extends ViewProps {
  title?: string;
  hint?: string;
}

export function Panel({
  title,
  hint,
  children,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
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
