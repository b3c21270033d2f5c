import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isTablet, isLandscape}) => {
  const cellPadding = isTablet ? 3 : 2;
  const phoneCourtHeight = isLandscape ? 148 : 176;
  return {
    fill: {flex: 1},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    court: {height: isTablet ? 208 : phoneCourtHeight},
    clearButton: {borderRadius: radii.control},
    roster: {gap: spacing.sm},
    playerGrid: {flexDirection: 'row', flexWrap: 'wrap', margin: -cellPadding},
    playerCell: {width: isLandscape ? '16.66%' : '25%', padding: cellPadding},
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: radii.control,
      borderWidth: 2,
      borderColor: colors.outlineTile,
      backgroundColor: colors.tile,
    },
    playerTile: {flexGrow: 1, paddingVertical: 2},
    emptyTile: {
      borderStyle: 'dashed',
      borderColor: colors.outlineStrong,
      backgroundColor: colors.transparent,
    },
    liberoTile: {borderColor: colors.libero},
    placedTile: {borderColor: colors.text, backgroundColor: colors.accent},
    selectedTile: {
      borderStyle: 'solid',
      borderColor: colors.gold,
      backgroundColor: colors.amberTint,
    },
    marks: {position: 'absolute', top: spacing.xs, alignItems: 'center'},
    leftMarks: {left: 6},
    rightMarks: {right: 6},
    liberoMark: {color: colors.libero},
  };
});
