import {colors} from 'configuration/colors';
import {createStylesHook, MIN_TOUCH_SIZE, radii} from 'theme';

export const MIN_CHIP_WIDTHS = {phone: 52, tablet: 76};

export const useStyles = createStylesHook(
  ({padGap, buttonHeight, isTablet}) => ({
    trail: {flexDirection: 'row', gap: padGap, height: buttonHeight},
    chips: {flex: 1, flexDirection: 'row', gap: isTablet ? padGap : 3},
    emptySlot: {
      flex: 1,
      minWidth: MIN_TOUCH_SIZE,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    chip: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
    },
    us: {borderColor: colors.outlineStrong, backgroundColor: colors.field},
    them: {
      borderColor: colors.opponentOutline,
      backgroundColor: colors.courtFloorOpponent,
    },
    impliedChip: {borderStyle: 'dashed'},
    kind: {fontSize: isTablet ? 14 : 11},
    shortcut: {width: isTablet ? 150 : 70, flexDirection: 'row'},
  }),
);
