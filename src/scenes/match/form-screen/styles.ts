import {createStylesHook, radii} from 'theme';

export const useStyles = createStylesHook(
  ({isTablet, isLandscape, sectionGap}) => ({
    panes: {flex: 1, flexDirection: 'row', gap: sectionGap},
    pane: {flex: 1},
    paneContent: {gap: sectionGap},
    submitButton: {
      flexGrow: 1,
      minWidth: isTablet ? 220 : 140,
      borderRadius: isLandscape ? radii.tile : radii.control,
    },
    fieldRow: {flexDirection: 'row', gap: sectionGap},
    fieldStack: {gap: sectionGap},
    fieldColumn: {flex: 1},
  }),
);
