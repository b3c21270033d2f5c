import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  text: {flexGrow: 1, flexBasis: 160},
  info: {borderColor: colors.outlineTile, backgroundColor: colors.console},
  warning: {borderColor: colors.amber, backgroundColor: colors.amberTint},
  error: {
    borderColor: colors.accentOutline,
    backgroundColor: colors.accentDeep,
  },
}));
