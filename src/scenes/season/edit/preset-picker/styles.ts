import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  options: {gap: spacing.sm},
  selectedOption: {
    borderColor: colors.accentBright,
    backgroundColor: colors.accentTint,
  },
}));
