import {colors} from 'configuration/colors';
import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(
  ({padGap, isLandscape, isTablet, buttonHeight}) => ({
    strip: isLandscape
      ? {flexDirection: 'row', gap: padGap, height: buttonHeight}
      : {width: isTablet ? 220 : 97, gap: padGap},
    label: isLandscape
      ? {width: isTablet ? 52 : 64, alignSelf: 'center'}
      : {marginBottom: -3},
    pair: {flex: 1, flexDirection: 'row', gap: padGap},
    promptingFace: {borderColor: colors.gold},
  }),
);
