import {createStylesHook} from 'theme';

import {ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH} from './RallyIllustration';

export const useStyles = createStylesHook(({isTablet}) => ({
  hero: {alignItems: 'center'},
  illustration: {
    width: '100%',
    aspectRatio: ILLUSTRATION_WIDTH / ILLUSTRATION_HEIGHT,
  },
  wordmark: {
    fontSize: isTablet ? 84 : 50,
    lineHeight: isTablet ? 104 : 62,
    letterSpacing: -1,
  },
  tagline: {textTransform: 'uppercase', letterSpacing: isTablet ? 3 : 1.2},
}));
