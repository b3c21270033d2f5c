import {colors} from 'configuration/colors';
import {createStylesHook, MIN_TOUCH_SIZE, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({padGap, isTablet, isLandscape}) => {
  const fixedSizes = isLandscape
    ? {opponent: isTablet ? 118 : 70, bench: isTablet ? 92 : 58}
    : {opponent: isTablet ? 72 : 46, bench: isTablet ? 140 : 70};
  return {
    half: {gap: padGap},
    fill: {flex: 1},
    opponentPads: {
      flexDirection: isLandscape ? 'column' : 'row',
      flexBasis: fixedSizes.opponent,
      gap: padGap,
    },
    opponentPad: {
      flex: 2,
      [isLandscape ? 'minHeight' : 'minWidth']: 2 * MIN_TOUCH_SIZE,
    },
    opponentFace: {borderWidth: 2},
    players: {flex: 1, gap: padGap},
    benchPads: {flexBasis: fixedSizes.bench, flexShrink: 1, gap: padGap},
    court: {flex: 1, minWidth: 112},
    // One border width in every state, so that marking a tap needs no layout.
    playerFace: {borderWidth: 2},
    liberoFace: {borderColor: colors.libero},
    replacedFace: {
      borderStyle: 'dashed',
      borderColor: colors.libero,
      backgroundColor: colors.transparent,
    },
    servingFace: {borderColor: colors.accentBright},
    tappedFace: {
      borderStyle: 'solid',
      borderColor: colors.text,
      backgroundColor: colors.tileRaised,
    },
    jersey: isTablet
      ? {fontSize: 52, lineHeight: 62}
      : {marginBottom: -spacing.xs, fontSize: 26, lineHeight: 30},
    caption: {maxWidth: '100%', fontSize: isTablet ? 16 : 11.5},
    serveBadge: {
      position: 'absolute',
      top: isTablet ? 4 : -8,
      overflow: 'hidden',
      paddingHorizontal: isTablet ? 10 : 6,
      borderRadius: radii.small,
      backgroundColor: colors.accent,
      fontSize: isTablet ? 13 : 10,
      lineHeight: isTablet ? 19 : 14,
    },
    setEnd: {
      justifyContent: 'center',
      gap: isTablet ? spacing.lg : spacing.sm,
      paddingHorizontal: isTablet ? spacing.xxl : spacing.lg,
      borderRadius: radii.panel,
      borderWidth: 1,
      borderColor: colors.accentBright,
      backgroundColor: colors.dialog,
      boxShadow: `0 0 16px ${colors.glow}`,
    },
  };
});
