import {createStylesHook, MIN_TOUCH_SIZE, spacing} from 'theme';

/** The portrait rating strip: its label and two rows of pads. */
const MIN_THEIR_HALF_HEIGHT = 112;
/** The opponent pads and two court rows, in portrait. */
const MIN_OUR_HALF_HEIGHT = 156;
/** The opponent pads, two court rows and the bench pads, in landscape. */
const MIN_OUR_HALF_WIDTH = 240;

// Yoga adds a flex share on top of a minimum size and CSS does not, so each minimum is a `flexBasis`.
const HALF_SIZES = {
  portrait: {
    theirs: {flexGrow: 3, flexBasis: MIN_THEIR_HALF_HEIGHT},
    ours: {flexGrow: 7, flexBasis: MIN_OUR_HALF_HEIGHT},
  },
  phoneLandscape: {
    theirs: {flex: 7},
    ours: {flexGrow: 3, flexBasis: MIN_OUR_HALF_WIDTH},
  },
  tabletLandscape: {theirs: {flex: 4}, ours: {flex: 7}},
};

export const useStyles = createStylesHook(({padGap, isTablet, isLandscape}) => {
  const isLandscapePhone = isLandscape && !isTablet;
  const landscapeSizes =
    HALF_SIZES[isTablet ? 'tabletLandscape' : 'phoneLandscape'];
  const halfSizes = isLandscape ? landscapeSizes : HALF_SIZES.portrait;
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
    theirHalf: {...halfSizes.theirs, gap: padGap},
    ourHalf: halfSizes.ours,
    landscapeCourt: {flex: 8},
    sideConsole: {width: '40%', minWidth: 280, gap: padGap},
    outcomes: {flexGrow: 1},
    toolbar: {
      flexGrow: isLandscapePhone ? 0 : 0.3,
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
