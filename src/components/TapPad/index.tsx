import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';

import {BUTTON_TONES, type ButtonTone} from 'components/Button/styles';
import {translate} from 'i18n';

import {useGuidedControl} from './guide';
import {GUIDE_HIGHLIGHT, useStyles} from './styles';

export interface TapPadProps {
  /** Identifies the control to a `TapGuide`. */
  controlId: string;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress: () => void;
  tone?: ButtonTone;
  disabled?: boolean;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
}

/**
 * A button for recording. React Native's own buttons serve one finger at a time and
 * drop a tap that starts before the previous finger lifts; non-exclusive native buttons do not.
 */
export function TapPad({
  controlId,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  tone = 'dark',
  disabled = false,
  selected,
  style,
  faceStyle,
  children,
}: PropsWithChildren<TapPadProps>): ReactElement {
  const styles = useStyles();
  const {isTarget, runGuided} = useGuidedControl(controlId);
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
      aria-pressed={selected}
      exclusive={false}
      activeOpacity={0.6}
      animationDuration={0}
      disabled={disabled}
      onPress={() => runGuided(onPress)}
      style={[styles.target, style]}>
      <View
        style={[
          styles.face,
          BUTTON_TONES[tone],
          faceStyle,
          disabled && styles.disabledFace,
          isTarget && GUIDE_HIGHLIGHT,
        ]}>
        {children}
      </View>
    </Touchable>
  );
}
