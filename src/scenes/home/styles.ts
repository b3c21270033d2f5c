import {createStylesHook, spacing} from 'theme';

const MAIN_COLUMN_MAX_WIDTH = 620;

export const useStyles = createStylesHook(({isTablet, isWide}) => ({
  columns: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    padding: isTablet ? spacing.xl : 0,
  },
  heroColumn: {flex: 1, justifyContent: 'center', padding: spacing.lg},
  mainColumn: {
    flex: 1,
    maxWidth: MAIN_COLUMN_MAX_WIDTH,
    justifyContent: 'center',
  },
  scrollView: {flexGrow: isWide ? 0 : 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isTablet ? spacing.xl : spacing.lg,
    padding: spacing.lg,
  },
}));
