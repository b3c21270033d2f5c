import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({panelPadding, sectionGap}) => ({
  row: {
    flexDirection: 'row',
    gap: sectionGap,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  shortcut: {
    flex: 1,
    gap: 2,
    paddingHorizontal: panelPadding,
    paddingVertical: sectionGap,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.panel,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
