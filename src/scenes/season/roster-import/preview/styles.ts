import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({panelPadding}) => ({
  list: {gap: 6},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: panelPadding,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
  skippedRow: {backgroundColor: colors.console},
  rowText: {flex: 1},
}));
