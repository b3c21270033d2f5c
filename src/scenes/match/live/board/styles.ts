import {createStylesHook, MIN_TOUCH_SIZE, spacing} from 'theme';

/** The portrait rating strip: its label and two rows of pads. */
const MIN_THEIR_HALF_HEIGHT = 112;
/** The opponent pads and two court rows, in portrait. */
const MIN_OUR_HALF_HEIGHT = 156;

export const useStyles = createStylesHook(({padGap, isTablet, isLandscape}) => {
  const isLandscapePhone = isLandscape && !isTablet;
  return {
    board: {
      flex: 1,
      gap: padGap,
      paddingHorizontal: isTablet ? spacing.md : 6,
      paddingVertical: isTablet ? 10 : 5,
    },
    column: {flex: 1, gap: padGap},
    row: {flexDirection: 'row', gap: padGap},
    left: {flex: 1, flexDirection: 'row', gap: padGap},
    right: {flex: 1, flexDirection: 'row-reverse', gap: padGap},
    theirHalf: {flex: 4, gap: padGap, minHeight: MIN_THEIR_HALF_HEIGHT},
    ourHalf: {flex: 7, minWidth: 240, minHeight: MIN_OUR_HALF_HEIGHT},
    landscapeCourt: {flex: 4},
    sideConsole: {width: '40%', minWidth: 280, gap: padGap},
    outcomes: {flexGrow: isLandscapePhone ? 1 : 0.5},
    toolbar: {
      flexGrow: isLandscapePhone ? 0 : 0.15,
      flexDirection: 'row',
      gap: padGap,
      minHeight: MIN_TOUCH_SIZE,
    },
    statusLine: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      height: isTablet ? 26 : 20,
      marginBottom: -3,
      paddingHorizontal: spacing.xs,
    },
    statusText: {flex: 1, fontSize: isTablet ? 18 : 13},
  };
});
