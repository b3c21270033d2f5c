import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isTablet, isWide}) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.xl,
  },
  scores: {
    flexGrow: 4,
    flexBasis: isTablet ? 440 : 360,
    minWidth: isWide ? undefined : '100%',
    maxWidth: '100%',
  },
  actions: {
    flexGrow: 1,
    flexBasis: isTablet ? 380 : 320,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  action: {flexGrow: 1, paddingHorizontal: spacing.md},
}));
