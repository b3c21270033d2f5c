import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(() => ({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
}));
