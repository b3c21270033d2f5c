import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  columns: {flexDirection: isWide ? 'row' : 'column', gap: sectionGap},
  column: {flex: isWide ? 1 : undefined, gap: sectionGap},
  choices: {gap: spacing.sm},
  timeFields: {flexDirection: 'row', gap: spacing.sm},
  timeField: {flex: 1},
}));
