import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({pagePadding}) => ({
  frame: {flex: 1, backgroundColor: colors.page},
  spinner: {flexGrow: 1, padding: spacing.xl},
  unsavedBanner: {paddingHorizontal: pagePadding, paddingBottom: spacing.sm},
}));
