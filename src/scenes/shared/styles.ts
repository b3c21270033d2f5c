import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({pagePadding, sectionGap}) => ({
  frame: {flex: 1, backgroundColor: colors.page},
  spinner: {flexGrow: 1, padding: spacing.xl},
  unsavedBanner: {paddingHorizontal: pagePadding, paddingBottom: spacing.sm},
  identityRow: {flexDirection: 'row', gap: sectionGap},
  jerseyField: {flex: 1},
  nameField: {flex: 2},
}));
