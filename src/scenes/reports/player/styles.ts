import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, sectionGap}) => ({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  identityText: {flex: 1},
  courts: {flexDirection: isWide ? 'row' : 'column', gap: sectionGap},
  courtPanel: {flex: isWide ? 1 : undefined},
}));
