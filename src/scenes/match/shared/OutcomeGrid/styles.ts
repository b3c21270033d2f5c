import {colors} from 'configuration/colors';
import {DISABLED_PAD_OPACITY} from 'scenes/match/shared/TapPad/styles';
import {createStylesHook, MIN_TOUCH_SIZE} from 'theme';

export const useStyles = createStylesHook(({padGap}) => ({
  grid: {gap: padGap},
  lockedGrid: {opacity: DISABLED_PAD_OPACITY},
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: padGap,
    minHeight: MIN_TOUCH_SIZE,
  },
  selectedFace: {borderWidth: 4, borderColor: colors.text},
}));
