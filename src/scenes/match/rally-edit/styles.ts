import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isTablet, isWide, sectionGap}) => ({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: sectionGap},
  // The basis is the width at which the outcome labels fit; narrower windows get one column.
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isTablet ? 440 : 330,
    gap: sectionGap,
  },
  saveBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
  saveSummary: {flex: 1},
  saveButton: {minWidth: isWide ? 160 : 76},
}));
