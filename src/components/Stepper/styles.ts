import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({buttonHeight}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flex: 1},
  value: {minWidth: buttonHeight},
}));
