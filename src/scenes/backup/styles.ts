import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({isWide, sectionGap, panelPadding, buttonHeight}) => ({
    columns: {
      flexDirection: isWide ? 'row' : 'column',
      alignItems: isWide ? 'flex-start' : 'stretch',
      gap: sectionGap,
    },
    column: isWide ? {flex: 1} : {},
    card: {
      gap: spacing.sm,
      padding: panelPadding,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.outlineTile,
      backgroundColor: colors.console,
    },
    progress: {
      minHeight: buttonHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    progressText: {flexShrink: 1},
  }),
);
