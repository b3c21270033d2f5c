import {createStylesHook, MIN_TOUCH_SIZE} from 'theme';

export const useStyles = createStylesHook(() => ({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
}));
