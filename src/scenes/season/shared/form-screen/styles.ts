import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide}) => ({
  buttonRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: isWide ? 6 : 0,
  },
}));
