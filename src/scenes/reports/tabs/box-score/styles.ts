import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({buttonHeight}) => ({
  // Overlaps the empty top of the buttons below, so that the label sits close to its bars.
  causeLabel: {marginBottom: -spacing.md},
  teams: {flexDirection: 'row', gap: spacing.xs},
  side: {
    flex: 1,
    minHeight: buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rightSide: {flexDirection: 'row-reverse'},
  count: {minWidth: buttonHeight},
}));
