import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({isTablet, isLandscape, isWide, sectionGap}) => ({
    panes: {flex: 1, flexDirection: 'row', gap: sectionGap},
    pane: {flex: 1},
    paneContent: {gap: sectionGap},
    submitRow: isWide
      ? {
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'flex-end',
          gap: spacing.lg,
        }
      : {gap: spacing.xs},
    submitButton: {
      minWidth: isTablet ? 220 : 140,
      borderRadius: isLandscape ? radii.tile : radii.control,
    },
    fieldRow: {flexDirection: 'row', gap: sectionGap},
    fieldStack: {gap: sectionGap},
    fieldColumn: {flex: 1},
  }),
);
