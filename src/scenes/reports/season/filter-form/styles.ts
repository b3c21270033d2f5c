import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  form: {flex: 1, gap: spacing.sm},
  fields: {flexGrow: 0},
  dates: {flexDirection: 'row', gap: sectionGap},
  date: {flex: 1, maxWidth: 260},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm},
  applyButton: {flex: 1, maxWidth: isWide ? 260 : undefined},
}));
