import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  runs: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  run: {
    minWidth: '32%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
}));
