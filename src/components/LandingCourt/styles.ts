import {StyleSheet, type ViewStyle} from 'react-native';

import type {NetEdge} from 'components/CourtGrid/orientation';
import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

import {convertToPercentage, getCourtInsets} from './geometry';

function buildCourtPosition(netEdge: NetEdge): ViewStyle {
  const {top, right, bottom, left} = getCourtInsets(netEdge);
  return {
    top: convertToPercentage(top),
    right: convertToPercentage(right),
    bottom: convertToPercentage(bottom),
    left: convertToPercentage(left),
  };
}

export const COURT_POSITIONS = StyleSheet.create({
  top: buildCourtPosition('top'),
  right: buildCourtPosition('right'),
  bottom: buildCourtPosition('bottom'),
  left: buildCourtPosition('left'),
});

export const useStyles = createStylesHook(({isTablet}) => {
  const markerSize = isTablet ? 26 : 18;
  return {
    surround: {
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.console,
    },
    tapLayer: {flex: 1},
    court: {
      position: 'absolute',
      borderWidth: 1.5,
      borderColor: colors.courtLine,
      pointerEvents: 'none',
    },
    us: {backgroundColor: colors.courtFloor},
    them: {backgroundColor: colors.courtFloorOpponent},
    activeCourt: {borderColor: colors.gold},
    layer: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      justifyContent: 'space-evenly',
    },
    caption: {justifyContent: 'center', padding: spacing.xs},
    attackLine: {flexBasis: 1.5, backgroundColor: colors.outlineStrong},
    guideLine: {flexBasis: 1, backgroundColor: colors.courtGuide},
    outLabel: {
      position: 'absolute',
      top: 0,
      left: spacing.sm,
      pointerEvents: 'none',
    },
    marker: {
      position: 'absolute',
      width: markerSize,
      height: markerSize,
      marginLeft: -markerSize / 2,
      marginTop: -markerSize / 2,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.text,
      backgroundColor: colors.amber,
    },
    outMarker: {borderColor: colors.accentBright, backgroundColor: colors.page},
  };
});
