import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  fill: {flex: 1},
  hidden: {display: 'none'},
  emptyContent: {flexGrow: 1},
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  progressTrack: {
    width: 240,
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tileRaised,
  },
  progressFill: {flex: 1, backgroundColor: colors.accentBright},
}));
