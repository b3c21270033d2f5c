import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

const WIDE_SIDE_WIDTH = 170;

export const useStyles = createStylesHook(
  ({headerHeight, buttonHeight, isTablet, isWide}) => ({
    bar: {
      minHeight: headerHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: isTablet ? 6 : spacing.xs,
      borderRadius: radii.panel,
      borderWidth: 1,
      borderColor: colors.outlineAccent,
      backgroundColor: colors.panel,
      boxShadow: `0 ${isTablet ? 4 : 2}px ${isTablet ? 20 : 12}px ${colors.glow}`,
      zIndex: 1,
    },
    // Equal sides center the title on the bar; a narrow window gives the title that room instead.
    side: {flexGrow: 1},
    sideContent: {
      minWidth: isWide ? WIDE_SIDE_WIDTH : buttonHeight + spacing.lg,
    },
    actions: {
      alignSelf: 'flex-end',
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: spacing.xs,
    },
    titles: {flexShrink: 1, alignItems: 'stretch'},
    backButton: {
      width: buttonHeight + spacing.lg,
      height: buttonHeight,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
