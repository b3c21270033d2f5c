import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, padGap}) => ({
  buttonGrid: {flexDirection: 'row', flexWrap: 'wrap', gap: padGap},
  inlineButton: {alignSelf: 'flex-start'},
  gridButton: {
    flexGrow: 1,
    flexBasis: isWide ? '23%' : '45%',
    paddingHorizontal: spacing.xs,
  },
}));
