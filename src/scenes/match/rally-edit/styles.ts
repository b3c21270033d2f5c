import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  columns: {flexDirection: isWide ? 'row' : 'column', gap: sectionGap},
  column: {flex: isWide ? 1 : undefined, gap: sectionGap},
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
