import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({headerHeight, buttonHeight, isTablet}) => ({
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
    side: {flexGrow: 1, flexShrink: 0},
    actions: {
      alignSelf: 'flex-end',
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      minWidth: buttonHeight + spacing.lg,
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
