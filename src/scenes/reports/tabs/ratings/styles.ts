import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({buttonHeight, isTablet}) => ({
  row: {
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {width: isTablet ? 130 : 96},
  value: {minWidth: isTablet ? 84 : 68, alignItems: 'flex-end'},
}));
