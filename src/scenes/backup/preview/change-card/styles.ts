import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
  copies: {flexDirection: 'row', gap: spacing.xs},
  copy: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tile,
  },
}));
