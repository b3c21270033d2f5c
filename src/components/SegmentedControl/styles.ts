import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({buttonHeight, isWide}) => ({
  track: {
    flexDirection: 'row',
    gap: isWide ? spacing.xs : 0,
    padding: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineFaint,
    backgroundColor: colors.console,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.control,
  },
  selectedSegment: {backgroundColor: colors.accent},
}));
