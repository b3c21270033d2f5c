import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  nameField: {gap: spacing.sm},
  suggestions: {gap: spacing.sm},
  suggestion: {maxWidth: 240},
  setsRow: {flexDirection: 'row', flexWrap: 'wrap', gap: sectionGap},
  target: {flexGrow: 1, flexBasis: 96},
}));
