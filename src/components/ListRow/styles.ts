import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({panelPadding}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: panelPadding,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
  text: {flex: 1},
}));
