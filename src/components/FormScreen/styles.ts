import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isLandscape}) => ({
  buttonRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: isLandscape ? 6 : 0,
  },
}));
