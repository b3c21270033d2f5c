import {StyleSheet, type TextStyle} from 'react-native';

import {colors} from 'configuration/colors';
import {fonts} from 'configuration/fonts';
import {createStylesHook} from 'theme';

export const TONE_STYLES = StyleSheet.create({
  normal: {color: colors.text},
  muted: {color: colors.textMuted},
  accent: {color: colors.accentBright},
  gold: {color: colors.gold},
  positive: {color: colors.greenOutline},
  warning: {color: colors.amberOutline},
  opponent: {color: colors.opponentOutline},
  onLight: {color: colors.textOnLight},
});

export const ALIGNMENT_STYLES = StyleSheet.create({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});

export const useStyles = createStylesHook(({isTablet}) => {
  const buildVariant = (
    fontFamily: string,
    phoneSize: number,
    tabletSize: number,
    lineHeightRatio: number = 1.3,
  ): TextStyle => {
    const fontSize = isTablet ? tabletSize : phoneSize;
    return {
      fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * lineHeightRatio),
    };
  };
  return {
    caption: buildVariant(fonts.regular, 12, 14),
    label: buildVariant(fonts.bold, 12, 14),
    body: buildVariant(fonts.regular, 14, 16, 1.4),
    bodyStrong: buildVariant(fonts.bold, 14, 16, 1.4),
    button: buildVariant(fonts.extraBold, 14, 17, 1.2),
    heading: buildVariant(fonts.extraBold, 16, 19),
    title: buildVariant(fonts.extraBold, 19, 24),
    figure: buildVariant(fonts.black, 28, 40, 1.2),
    score: buildVariant(fonts.black, 42, 96, 1.2),
  };
});
