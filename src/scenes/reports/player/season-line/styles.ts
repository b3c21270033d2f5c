import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  panel: {flexGrow: 1, paddingBottom: spacing.xs},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  identityText: {flex: 1},
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  cell: {
    flexGrow: 1,
    width: '33%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineTile,
  },
}));
