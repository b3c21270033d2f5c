import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  group: {gap: spacing.xs},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tile,
  },
}));
