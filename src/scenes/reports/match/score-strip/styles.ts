import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide}) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.tile,
    backgroundColor: colors.console,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: isWide ? spacing.sm : 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  matchOption: {paddingHorizontal: spacing.sm},
  selectedOption: {borderColor: colors.text, backgroundColor: colors.tile},
}));
