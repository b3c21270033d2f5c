import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide, panelPadding}) => ({
  summary: {
    flexDirection: isWide ? 'row' : 'column',
    alignItems: isWide ? 'center' : 'stretch',
    gap: spacing.sm,
  },
  record: {
    flex: isWide ? 1 : undefined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: panelPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineAccent,
    backgroundColor: colors.accentTint,
  },
  recordDetails: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: isWide ? 0 : 1, paddingHorizontal: spacing.md},
  playerButton: {
    minWidth: isWide ? '15%' : '31.5%',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
  },
}));
