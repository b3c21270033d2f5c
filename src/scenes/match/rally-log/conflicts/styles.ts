import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  frame: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.amberTint,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
  card: {paddingVertical: spacing.md, borderRadius: radii.tile},
  fixes: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  fix: {flexGrow: 1, maxWidth: '100%'},
  changeRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineFaint,
  },
  numberCell: {width: '14%'},
  cell: {flex: 1},
}));
