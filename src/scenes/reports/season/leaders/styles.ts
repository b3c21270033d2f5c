import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  row: {flexGrow: 1, gap: spacing.sm},
  tile: {
    flexGrow: 1,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
  valueRow: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
}));
