import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

/** Two larger digits would cross the edge of the disc. */
const MAX_FONT_SCALE = 1.3;

export function JerseyBadge({
  jersey,
  isLibero = false,
}: {
  jersey: string;
  isLibero?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isLibero && styles.liberoDisc]}>
      <Text
        variant="title"
        tone={isLibero ? 'onLight' : 'normal'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {jersey}
      </Text>
    </View>
  );
}
