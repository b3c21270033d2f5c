import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  jerseys: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  saveButton: {flexGrow: 1, paddingHorizontal: spacing.xxl},
  saveAndAddButton: {flexGrow: 2, flexShrink: 1},
}));
