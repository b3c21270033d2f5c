import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flex: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  },
  wideTile: {minWidth: isWide ? '30%' : '45%'},
}));
