import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  columns: {flex: 1, flexDirection: 'row', gap: sectionGap},
  sideColumn: {width: '42%', maxWidth: 420, gap: spacing.sm},
  listColumn: {flex: 1},
  stack: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rowText: {flexGrow: 1, flexBasis: 80},
  rowButton: {flexGrow: 1},
  court: {height: 230, marginTop: spacing.xs},
  zone: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  zoneName: {maxWidth: '100%'},
}));
