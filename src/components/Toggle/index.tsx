import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';

import {useStyles} from './styles';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is as wide as its label. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.enabledTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
