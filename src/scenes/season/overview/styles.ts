import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: sectionGap,
  },
  tabs: {flex: 1, maxWidth: isWide ? 440 : undefined},
  actions: {flexDirection: 'row', gap: spacing.sm},
  mainAction: {flexGrow: 1, flexShrink: 1},
}));
