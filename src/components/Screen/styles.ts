import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

const NARROW_MAX_WIDTH = 720;

export const useStyles = createStylesHook(({pagePadding, sectionGap}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  // Gesture Handler does its own hit testing, so a scrim alone does not shield the buttons below it.
  inertContent: {flex: 1, pointerEvents: 'none'},
  header: {paddingHorizontal: pagePadding, paddingTop: spacing.sm, zIndex: 1},
  content: {flexGrow: 1, gap: sectionGap, padding: pagePadding},
  narrow: {width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center'},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: pagePadding,
    paddingVertical: spacing.sm,
  },
}));
