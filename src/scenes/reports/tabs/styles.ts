import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap, isWide}) => ({
  header: {gap: sectionGap, paddingBottom: spacing.sm},
  tabBar: {paddingBottom: spacing.xs, backgroundColor: colors.page},
  // Without a solid background the captured picture would be transparent.
  picture: {
    gap: sectionGap,
    paddingTop: spacing.xs,
    paddingBottom: sectionGap,
    backgroundColor: colors.page,
  },
  footer: {gap: sectionGap},
  shareButton: {alignSelf: isWide ? 'center' : 'stretch'},
}));
