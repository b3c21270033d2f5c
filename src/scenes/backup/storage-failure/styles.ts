import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  content: {flexGrow: 1},
  actions: {width: '100%', maxWidth: 360, gap: spacing.sm},
}));
