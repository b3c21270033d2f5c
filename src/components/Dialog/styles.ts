import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({isTablet, pagePadding, sectionGap}) => {
    const cardPadding = isTablet ? spacing.xl : spacing.lg;
    return {
      layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
      scrim: {backgroundColor: colors.scrim},
      centering: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: pagePadding,
      },
      card: {
        width: '100%',
        maxWidth: 640,
        maxHeight: '100%',
        gap: sectionGap,
        padding: cardPadding,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.accentBright,
        backgroundColor: colors.dialog,
        boxShadow: `0 0 24px ${colors.glow}`,
      },
      body: {flexGrow: 0},
      bodyContent: {gap: sectionGap},
      actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.sm,
      },
    };
  },
);
