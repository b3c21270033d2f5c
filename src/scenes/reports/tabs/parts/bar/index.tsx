import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useStyles} from './styles';

interface BarProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  color: string;
  growsLeftward?: boolean;
}

export function Bar({
  fraction,
  color,
  growsLeftward = false,
}: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, growsLeftward && styles.leftwardTrack]}>
      <View
        style={[
          styles.fill,
          {width: `${100 * Math.max(0, fraction)}%`, backgroundColor: color},
        ]}
      />
    </View>
  );
}
