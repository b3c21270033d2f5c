import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  courts: {flexDirection: isWide ? 'row' : 'column', gap: sectionGap},
  courtPanel: {flex: isWide ? 1 : undefined},
}));
