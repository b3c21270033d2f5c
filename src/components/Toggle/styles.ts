import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(() => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1},
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.tile,
  },
  enabledTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accentOutline,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
