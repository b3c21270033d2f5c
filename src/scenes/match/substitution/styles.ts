import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

/** The court's cells do not grow with their text, and two digits must fit a bench tile. */
export const MAX_TILE_FONT_SCALE = 1.3;

export const useStyles = createStylesHook(
  ({isTablet, isLandscape, isWide, sectionGap}) => {
    const cellPadding = isTablet ? spacing.xs : 3;
    const smallType = isTablet
      ? {fontSize: 13, lineHeight: 19}
      : {fontSize: 11, lineHeight: 15};
    return {
      columns: {flexDirection: isLandscape ? 'row' : 'column', gap: sectionGap},
      column: isLandscape ? {flex: 1} : {},
      court: {height: isTablet ? 280 : 160},
      grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -cellPadding},
      benchCell: {width: '25%', padding: cellPadding},
      suggestionCell: isWide
        ? {width: '33.33%', padding: cellPadding}
        : {width: '50%', flexGrow: 1, padding: cellPadding},

      tile: {
        flexGrow: 1,
        justifyContent: 'center',
        borderRadius: radii.control,
        borderWidth: 2,
        borderColor: colors.outlineTile,
        backgroundColor: colors.tile,
      },
      name: {maxWidth: '100%'},

      playerTile: {
        minHeight: isTablet ? 96 : 60,
        alignItems: 'center',
        paddingTop: spacing.xs,
        paddingHorizontal: 2,
      },
      liberoTile: {borderStyle: 'dashed', borderColor: colors.libero},
      outTile: {
        borderStyle: 'solid',
        borderColor: colors.accentOutline,
        backgroundColor: colors.tileRaised,
      },
      inTile: {
        borderStyle: 'solid',
        borderColor: colors.greenOutline,
        backgroundColor: colors.tileRaised,
      },
      badge: {
        ...smallType,
        position: 'absolute',
        top: -6,
        overflow: 'hidden',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.small,
      },
      liberoBadge: {backgroundColor: colors.libero},
      outBadge: {backgroundColor: colors.accentOutline},
      inBadge: {backgroundColor: colors.greenOutline},

      suggestionTile: {gap: spacing.xs, paddingVertical: 6},
      likeliestTile: {
        borderColor: colors.amberOutline,
        backgroundColor: colors.amberTint,
      },
      refusedTile: {
        borderStyle: 'dashed',
        borderColor: colors.outlineStrong,
        backgroundColor: colors.transparent,
      },
      pair: {flexDirection: 'row'},
      pairDivider: {
        width: 1,
        marginTop: spacing.xs,
        backgroundColor: colors.outlineStrong,
      },
      pairPlayer: {flex: 1, alignItems: 'center', paddingHorizontal: 2},
      pairJersey: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'center',
        columnGap: 3,
      },
      outLabel: {...smallType, color: colors.accentOutline},
      inLabel: {...smallType, color: colors.greenOutline},

      footer: {
        flexDirection: isLandscape ? 'row' : 'column',
        alignItems: isLandscape ? 'center' : 'stretch',
        justifyContent: 'flex-end',
        gap: spacing.sm,
      },
      footerButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
      confirmButton: {flexGrow: isLandscape ? 0 : 1},
    };
  },
);
