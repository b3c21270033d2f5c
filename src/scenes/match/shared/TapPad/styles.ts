import {colors} from 'configuration/colors';
import {createStylesHook, MIN_TOUCH_SIZE, radii, spacing} from 'theme';

export const DISABLED_PAD_OPACITY = 0.3;

export const GUIDE_HIGHLIGHT = {
  borderWidth: 3,
  borderColor: colors.gold,
  boxShadow: `0 0 14px 3px ${colors.gold}`,
} as const;

export const useStyles = createStylesHook(({isTablet, isLandscape}) => {
  const phoneFontSize = isLandscape ? 12.5 : 13.5;
  return {
    target: {flex: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
    face: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
    },
    disabledFace: {opacity: DISABLED_PAD_OPACITY},
    labeledFace: {
      flexDirection: isTablet ? 'row' : 'column',
      gap: isTablet ? spacing.sm : 0,
    },
    label: {
      maxWidth: '100%',
      fontSize: isTablet ? 19 : phoneFontSize,
      lineHeight: isTablet ? 23 : 16,
    },
  };
});
