import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTokens} from 'theme';

export interface CardLayout {
  /** Multiplies every size on the card. */
  scale: number;
  hasTwoColumns: boolean;
  hasSideStrip: boolean;
}

/** The room that a full card needs at scale 1, page padding included in the width. */
const REQUIRED_SIZES = {
  oneColumn: {width: 360, height: 494},
  twoColumns: {width: 720, height: 300},
  sideStrip: {width: 844, height: 244},
};
const HEADER_AND_FOOTER_HEIGHTS = {phone: 146, tablet: 172};
const INLINE_SCALES = {phone: 1, tablet: 1.15};
/** A window too small for this scale scrolls rather than shrinking the type further. */
const MIN_SCALE = 0.85;

export function useCardLayout(isFullScreen: boolean): CardLayout {
  const {isTablet, isLandscape} = useTokens();
  const {width, height} = useWindowDimensions();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const deviceClass = isTablet ? 'tablet' : 'phone';
  if (!isFullScreen) {
    return {
      scale: INLINE_SCALES[deviceClass],
      hasTwoColumns: false,
      hasSideStrip: false,
    };
  }
  // A phone in landscape has width to spare and no height.
  const hasSideStrip = isLandscape && !isTablet;
  const landscapeSize =
    REQUIRED_SIZES[hasSideStrip ? 'sideStrip' : 'twoColumns'];
  const requiredSize = isLandscape ? landscapeSize : REQUIRED_SIZES.oneColumn;
  const scale = Math.min(
    (width - left - right) / requiredSize.width,
    (height - top - bottom - HEADER_AND_FOOTER_HEIGHTS[deviceClass]) /
      requiredSize.height,
  );
  return {
    scale: Math.max(MIN_SCALE, scale),
    hasTwoColumns: isLandscape,
    hasSideStrip,
  };
}
