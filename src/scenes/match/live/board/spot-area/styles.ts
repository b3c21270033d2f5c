import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  fill: {flex: 1},
  panel: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.console,
  },
  unsavedPanel: {
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
}));
