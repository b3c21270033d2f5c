import {createContext, memo, useContext, type ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {ALIGNMENT_STYLES, TONE_STYLES, useStyles} from './styles';

export type TextVariant = keyof ReturnType<typeof useStyles>;
export type TextTone = keyof typeof TONE_STYLES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
}

const DEFAULT_MAX_FONT_SCALE = 2;

/** Caps system text scaling for a subtree that cannot scroll. */
export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

export const Text = memo(function TextView({
  variant = 'body',
  tone = 'normal',
  align,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      {...nativeProps}
      style={[
        styles[variant],
        TONE_STYLES[tone],
        align && ALIGNMENT_STYLES[align],
        style,
      ]}
    />
  );
});
