import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(() => ({field: {gap: 6}}));
