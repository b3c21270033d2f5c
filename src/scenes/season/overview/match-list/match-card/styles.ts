import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({buttonHeight, isTablet, sectionGap}) => ({
    container: {flexGrow: 1},
    card: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: 10,
      padding: sectionGap,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.outlineTile,
      backgroundColor: colors.console,
    },
    liveCard: {
      borderColor: colors.accentBright,
      backgroundColor: colors.accentTint,
    },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingRight: buttonHeight - spacing.sm,
    },
    badge: {
      minWidth: isTablet ? 76 : 58,
      alignItems: 'center',
      padding: 6,
      borderRadius: radii.control,
      backgroundColor: colors.page,
    },
    liveBadge: {backgroundColor: colors.accent},
    badgeLabel: {textTransform: 'uppercase'},
    details: {flex: 1},
    setTiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
    setTile: {
      // Five tiles and their gaps fill one row.
      minWidth: '18.7%',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: 6,
      borderTopLeftRadius: radii.small,
      borderTopRightRadius: radii.small,
      borderBottomWidth: 2,
      borderBottomColor: colors.outlineStrong,
      backgroundColor: colors.page,
    },
    wonSetTile: {borderBottomColor: colors.green},
    lostSetTile: {borderBottomColor: colors.accent},
    settingsButton: {
      position: 'absolute',
      top: spacing.xs,
      right: spacing.xs,
      borderColor: colors.transparent,
      backgroundColor: colors.transparent,
    },
  }),
);
