import type {ReactElement} from 'react';
import {Touchable} from 'react-native-gesture-handler';

import type {PadButtonProps} from 'services/views';

/**
 * React Native's own buttons serve one finger at a time and drop a tap that
 * starts before the previous finger lifts; non-exclusive native buttons do not.
 */
export function PadButton({
  accessibilityLabel,
  accessibilityHint,
  disabled,
  selected,
  onPress,
  style,
  children,
}: PadButtonProps): ReactElement {
  // Unlike View, the native button does not map aria-* props to accessibility* ones.
  return (
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      accessibilityState={{disabled, selected}}
      exclusive={false}
      activeOpacity={disabled ? 1 : 0.6}
      animationDuration={0}
      // A tap enables or disables many pads, and the `disabled` prop would reconfigure each one's gesture handler.
      onPress={disabled ? undefined : onPress}
      style={style}>
      {children}
    </Touchable>
  );
}
