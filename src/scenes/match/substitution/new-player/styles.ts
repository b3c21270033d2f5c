import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  fields: {flexDirection: 'row', gap: sectionGap},
  jerseyField: {flex: 1},
  nameField: {flex: 2},
}));
