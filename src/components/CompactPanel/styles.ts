import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  section: {gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flexShrink: 1},
  rule: {flexGrow: 1, height: 1, backgroundColor: colors.accentBright},
  hint: {marginTop: -spacing.sm},
}));
