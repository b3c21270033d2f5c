import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  stack: {gap: sectionGap},
}));
