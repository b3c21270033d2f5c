import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {BUTTON_TONES, type ButtonTone} from 'components/Button/styles';

import {useIsGuideTarget} from './guide';
import {GUIDE_HIGHLIGHT, useStyles} from './styles';

interface TapFaceProps extends PropsWithChildren {
  controlId: string;
  tone?: ButtonTone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The visible part of a pad. It is much cheaper to render than its `TapTarget`. */
export function TapFace({
  controlId,
  tone = 'dark',
  disabled,
  style,
  children,
}: TapFaceProps): ReactElement {
  const styles = useStyles();
  const isTarget = useIsGuideTarget(controlId);
  return (
    <View
      style={[
        styles.face,
        BUTTON_TONES[tone],
        style,
        disabled && styles.disabledFace,
        isTarget && GUIDE_HIGHLIGHT,
      ]}>
      {children}
    </View>
  );
}
