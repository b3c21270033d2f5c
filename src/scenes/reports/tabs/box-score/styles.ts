import {createStylesHook, MIN_TOUCH_SIZE, spacing} from 'theme';

export const useStyles = createStylesHook(({buttonHeight}) => ({
  // Overlaps the empty top of the buttons below, so that the label sits close to its bars.
  causeLabel: {marginBottom: -spacing.md},
  teams: {flexDirection: 'row', gap: spacing.xs},
  side: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rightSide: {flexDirection: 'row-reverse'},
  count: {minWidth: buttonHeight},
}));
