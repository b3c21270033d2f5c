import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  statusText: {flex: 1},
}));
