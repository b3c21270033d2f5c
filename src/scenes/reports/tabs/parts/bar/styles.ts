import {colors} from 'configuration/colors';
import {createStylesHook, radii} from 'theme';

export const useStyles = createStylesHook(({isTablet}) => ({
  track: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.tile},
  leftwardTrack: {alignItems: 'flex-end'},
  fill: {height: isTablet ? 12 : 8, borderRadius: radii.pill},
}));
