import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  columns: {flex: 1, flexDirection: 'row', gap: sectionGap},
  column: {flex: 1, gap: spacing.sm},
  summary: {flexGrow: 0},
  list: {gap: spacing.sm},
}));
