import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  list: {gap: sectionGap},
  emptyPrompt: {gap: spacing.xs, padding: spacing.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  seasonText: {flex: 1},
}));
