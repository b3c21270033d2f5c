import {colors} from 'configuration/colors';
import {createStylesHook, MIN_TOUCH_SIZE, radii} from 'theme';

export const INDICATOR_WIDTH = 16;

export const useStyles = createStylesHook(() => ({
  content: {flexGrow: 1},
  indicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.tileRaised,
    pointerEvents: 'none',
  },
}));
