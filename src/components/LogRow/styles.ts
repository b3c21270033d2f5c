import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isTablet}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isTablet ? spacing.lg : 10,
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
  flaggedRow: {borderColor: colors.amber, backgroundColor: colors.amberTint},
  leading: {minWidth: isTablet ? 80 : 64, alignItems: 'center'},
  text: {flex: 1},
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.page,
  },
  us: {borderColor: colors.green},
  them: {borderColor: colors.accent},
  nobody: {borderColor: colors.outlineStrong},
}));
