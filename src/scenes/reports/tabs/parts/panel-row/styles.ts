import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(
  ({isWide, isLandscape, sectionGap}) => {
    // Half of an upright tablet is too narrow for a table at tablet text sizes.
    const hasColumns = isWide && isLandscape;
    return {
      row: {flexDirection: hasColumns ? 'row' : 'column', gap: sectionGap},
      column: {flex: hasColumns ? 1 : undefined, gap: sectionGap},
    };
  },
);
