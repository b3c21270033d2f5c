import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  section: {gap: spacing.sm},
  heading: {paddingHorizontal: spacing.xs},
}));
