import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({list: {gap: spacing.sm}}));
