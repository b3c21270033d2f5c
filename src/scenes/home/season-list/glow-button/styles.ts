import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

const OUTLINE_WIDTH = 2;

export const useStyles = createStylesHook(({isTablet, panelPadding}) => ({
  button: {
    padding: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.accentBright,
    boxShadow: `0 0 16px 2px ${colors.glow}`,
  },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radii.panel - OUTLINE_WIDTH,
    backgroundColor: colors.accentDeep,
  },
  content: {
    minHeight: isTablet ? 96 : 70,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: panelPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.accentHairline,
  },
}));
