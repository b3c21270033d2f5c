import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isTablet, isWide}) => {
  const cellPadding = isTablet ? 6 : spacing.xs;
  return {
    list: {flex: 1, margin: -cellPadding},
    content: {flexGrow: 1},
    cell: {width: isWide ? '50%' : '100%', padding: cellPadding},
    summary: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  };
});
