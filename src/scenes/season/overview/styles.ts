import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: sectionGap,
  },
  tabs: {flex: 1, maxWidth: isWide ? 440 : undefined},
  // The negative margin takes the track's padding out of the header's height.
  headerTabs: {
    width: 250,
    marginVertical: -spacing.xs,
    marginRight: spacing.xs,
  },
  tabActions: {alignSelf: isWide ? 'center' : 'stretch'},
  actions: {flexDirection: 'row', gap: spacing.sm},
  mainAction: {flexGrow: isWide ? 0 : 1, flexShrink: 1},
}));
