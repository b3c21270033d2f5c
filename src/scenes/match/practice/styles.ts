import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, isTablet}) => ({
  // A fixed height keeps the buttons still when a prompt wraps.
  prompt: {
    flex: 1,
    justifyContent: 'center',
    height: isWide && !isTablet ? 52 : 66,
    paddingRight: spacing.sm,
  },
}));
