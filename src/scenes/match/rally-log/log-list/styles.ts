import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  list: {flex: 1},
  header: {paddingBottom: spacing.md},
  separator: {height: 6},
  eventRow: {borderColor: colors.outlineFaint, backgroundColor: colors.panel},
  gap: {borderStyle: 'dashed', borderColor: colors.gold},
}));
