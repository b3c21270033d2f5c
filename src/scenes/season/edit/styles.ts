import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  panels: {
    flexDirection: isWide ? 'row' : 'column',
    alignItems: isWide ? 'flex-start' : 'stretch',
    gap: sectionGap,
  },
  panel: isWide ? {flex: 1} : {},
  saveButton: {flexGrow: 1, minWidth: 120},
}));
