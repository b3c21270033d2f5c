import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

const NARROW_MAX_WIDTH = 720;

export const useStyles = createStylesHook(({pagePadding, sectionGap}) => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  header: {paddingHorizontal: pagePadding, paddingTop: spacing.sm, zIndex: 1},
  content: {flexGrow: 1, gap: sectionGap, padding: pagePadding},
  narrow: {width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center'},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: pagePadding,
    paddingVertical: spacing.sm,
  },
}));
