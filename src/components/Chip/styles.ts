import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outlineTile,
    backgroundColor: colors.field,
  },
  selectedChip: {borderColor: colors.text, backgroundColor: colors.accent},
}));
