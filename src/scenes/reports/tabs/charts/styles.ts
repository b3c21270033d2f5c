import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, isTablet}) => ({
  layout: {
    flexDirection: isWide ? 'row' : 'column',
    gap: isWide ? spacing.xl : spacing.sm,
  },
  column: {
    flex: isWide ? 1 : undefined,
    gap: isTablet ? spacing.xl : spacing.sm,
  },
}));
