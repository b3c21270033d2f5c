import type {PropsWithChildren, ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';

import {translate} from 'i18n';

import {useGuidedControl} from './guide';
import {useStyles} from './styles';

export interface TapTargetProps {
  /** Identifies the control to a `TapGuide`. */
  controlId: string;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress: () => void;
  disabled?: boolean;
  /** Calls `onPress` even while `disabled`, for a handler that checks newer state than was rendered. */
  alwaysPressable?: boolean;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The part of a pad that takes taps. React Native's own buttons serve one finger at a time and
 * drop a tap that starts before the previous finger lifts; non-exclusive native buttons do not.
 */
export function TapTarget({
  controlId,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  disabled = false,
  alwaysPressable = false,
  selected,
  style,
  children,
}: PropsWithChildren<TapTargetProps>): ReactElement {
  const styles = useStyles();
  const {runGuided} = useGuidedControl(controlId);
  // Unlike View, the native button does not map aria-* props to accessibility* ones.
  return (
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={
        selected ? translate('touches.selected') : accessibilityHint
      }
      accessibilityState={{disabled}}
      aria-disabled={disabled}
      aria-pressed={selected}
      exclusive={false}
      activeOpacity={disabled ? 1 : 0.6}
      animationDuration={0}
      // A tap enables or disables many pads, and the `disabled` prop would reconfigure each one's gesture handler.
      onPress={
        disabled && !alwaysPressable ? undefined : () => runGuided(onPress)
      }
      style={[styles.target, style]}>
      {children}
    </Touchable>
  );
}
