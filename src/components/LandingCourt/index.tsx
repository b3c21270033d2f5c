import {memo, useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {Spot, Team} from 'types/rally';
import {
  ALONG_NET,
  convertSpotToView,
  FROM_NET,
  type NetEdge,
} from 'components/CourtGrid/orientation';
import {NET_EDGE_STYLES} from 'components/CourtGrid/styles';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {isOutOfBounds} from 'rules/zones';

import {convertTapToSpot, convertToPercentage} from './geometry';
import {COURT_POSITIONS, useStyles} from './styles';
import {TapLayer, type TapHandler} from './TapLayer';

interface LandingCourtProps {
  /** Whose half is drawn. */
  half: Team;
  netEdge: NetEdge;
  title: string;
  hint?: string;
  spot: Spot | null;
  /** Dims the prompt. Taps are still reported. */
  isIdle?: boolean;
  onSpot: (spot: Spot) => void;
  /** Must give the court a size. */
  style?: StyleProp<ViewStyle>;
}

const CourtLines = memo(function CourtLinesView({
  netEdge,
}: {
  netEdge: NetEdge;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.layer, FROM_NET[netEdge]]}>
        <View style={styles.attackLine} />
        <View style={styles.guideLine} />
      </View>
      <View style={[styles.layer, ALONG_NET[netEdge]]}>
        <View style={styles.guideLine} />
        <View style={styles.guideLine} />
      </View>
    </>
  );
});

/** One half court that takes a landing spot. A tap in the band around it marks the ball out. */
export function LandingCourt({
  half,
  netEdge,
  title,
  hint,
  spot,
  isIdle = false,
  onSpot,
  style,
}: LandingCourtProps): ReactElement {
  const styles = useStyles();
  const tapHandlerRef = useRef<TapHandler>(null);
  useLayoutEffect(() => {
    tapHandlerRef.current = point => onSpot(convertTapToSpot(point, netEdge));
  }, [netEdge, onSpot]);
  const marker = spot && convertSpotToView(spot, netEdge);
  return (
    <View style={[styles.surround, style]}>
      <TapLayer handlerRef={tapHandlerRef} />
      <View style={styles.outLabel}>
        <Text variant="caption" tone="muted">
          {translate('volleyball.out')}
        </Text>
      </View>
      <View
        style={[
          styles.court,
          styles[half],
          !isIdle && styles.activeCourt,
          NET_EDGE_STYLES[netEdge],
          COURT_POSITIONS[netEdge],
        ]}>
        <CourtLines netEdge={netEdge} />
        <View style={[styles.layer, styles.caption]}>
          <Text
            variant="button"
            tone={isIdle ? 'muted' : 'gold'}
            align="center">
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" tone="muted" align="center">
              {hint}
            </Text>
          ) : null}
        </View>
        {marker && (
          <View
            testID="landing-marker"
            style={[
              styles.marker,
              isOutOfBounds(marker) && styles.outMarker,
              {
                left: convertToPercentage(marker.x),
                top: convertToPercentage(marker.y),
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}
