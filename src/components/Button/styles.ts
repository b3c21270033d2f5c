import {StyleSheet} from 'react-native';

import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const BUTTON_TONES = StyleSheet.create({
  accent: {backgroundColor: colors.accent, borderColor: colors.accentOutline},
  dark: {backgroundColor: colors.tile, borderColor: colors.outlineTile},
  outline: {backgroundColor: colors.panel, borderColor: colors.outlineStrong},
  green: {backgroundColor: colors.green, borderColor: colors.greenOutline},
  amber: {backgroundColor: colors.amber, borderColor: colors.amberOutline},
  mauve: {backgroundColor: colors.mauve, borderColor: colors.mauveOutline},
  opponent: {
    backgroundColor: colors.opponent,
    borderColor: colors.opponentOutline,
  },
  light: {backgroundColor: colors.text, borderColor: colors.text},
});

export type ButtonTone = keyof typeof BUTTON_TONES;

export function getLabelColor(tone: ButtonTone): string {
  return tone === 'green' || tone === 'amber' || tone === 'light'
    ? colors.textOnLight
    : colors.text;
}

export const useStyles = createStylesHook(({buttonHeight}) => ({
  button: {
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
}));
