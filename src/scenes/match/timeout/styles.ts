import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({padGap}) => ({
  buttons: {flexDirection: 'row', gap: padGap},
  button: {flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs},
}));
