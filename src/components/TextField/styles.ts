import {colors} from 'configuration/colors';
import {fonts} from 'configuration/fonts';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({fieldHeight, isTablet}) => ({
  input: {
    minHeight: fieldHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: isTablet ? 18 : 16,
  },
  invalidInput: {borderColor: colors.accentBright},
}));
