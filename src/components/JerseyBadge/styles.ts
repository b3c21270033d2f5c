import {colors} from 'configuration/colors';
import {createStylesHook, radii} from 'theme';

export const useStyles = createStylesHook(({buttonHeight}) => ({
  disc: {
    minWidth: buttonHeight,
    minHeight: buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  liberoDisc: {backgroundColor: colors.libero},
}));
