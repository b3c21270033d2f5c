import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  hint: {maxWidth: 440},
}));
