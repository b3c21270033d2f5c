import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({panelPadding, sectionGap}) => ({
  panel: {
    gap: sectionGap,
    padding: panelPadding,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.outlineFaint,
    backgroundColor: colors.panel,
  },
  heading: {
    gap: 2,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentBright,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
}));
