import {colors} from 'configuration/colors';
import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(
  ({buttonHeight, isTablet, padGap}) => ({
    pad: {gap: padGap},
    row: {flexDirection: 'row', gap: padGap},
    opponentRow: {height: buttonHeight},
    playerRow: {height: isTablet ? 220 : 156},
    court: {flex: 3.4},
    sideColumn: {flex: 1, gap: padGap},
    liberoFace: {borderWidth: 2, borderColor: colors.libero},
    name: {maxWidth: '100%'},
  }),
);
