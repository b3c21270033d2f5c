import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
