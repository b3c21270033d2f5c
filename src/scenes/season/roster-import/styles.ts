import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({isTablet}) => ({
  // A fixed height makes a long paste scroll inside the field.
  pasteField: {height: isTablet ? 320 : 170, textAlignVertical: 'top'},
  submitButton: {flexGrow: 1, flexShrink: 1, minWidth: 120},
}));
