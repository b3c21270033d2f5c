import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';

import {useStyles} from './styles';

/** Home's main action. It lays out `children` in a row. */
export function GlowButton({
  children,
  onPress,
}: PropsWithChildren<{onPress: () => void}>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <View aria-hidden style={styles.background}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="buttonFill" x1="0" y1="0" x2="1" y2="0.4">
              <Stop offset={0} stopColor={colors.accentDeep} />
              <Stop offset={0.55} stopColor={colors.accent} />
              <Stop offset={1} stopColor={colors.accentDeep} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill="url(#buttonFill)" />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}
