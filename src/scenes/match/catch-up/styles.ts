import {fonts} from 'configuration/fonts';
import {createStylesHook, radii, spacing} from 'theme';

export const TEAM_TONES = {us: 'green', them: 'accent'} as const;

export const useStyles = createStylesHook(
  ({isTablet, isLandscape, sectionGap}) => {
    const stepButtonSize = isTablet ? 72 : 52;
    return {
      columns: {flexDirection: 'row', gap: spacing.lg},
      scoreColumn: {flex: isTablet ? 1.4 : 1.2, gap: sectionGap},
      serveColumn: isLandscape ? {flex: 1} : {},
      steppers: {flexDirection: 'row', alignItems: 'flex-end', gap: sectionGap},
      stepper: {flex: 1, gap: spacing.sm},
      scoreInput: {
        paddingHorizontal: 0,
        paddingVertical: 0,
        fontFamily: fonts.black,
        fontSize: isTablet ? 88 : 42,
        textAlign: 'center',
      },
      stepButtons: {flexDirection: 'row', gap: spacing.sm},
      stepButton: {
        width: stepButtonSize,
        height: stepButtonSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.control,
      },
      increaseButton: {flexGrow: 1, flexShrink: 1},
      pointButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
      pointButton: {
        flexGrow: 1,
        flexBasis: '45%',
        paddingHorizontal: spacing.xs,
      },
    };
  },
);
