import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {BACK_ROW_ZONES, FRONT_ROW_ZONES} from 'rules/rotation';

import {ALONG_NET, FROM_NET, type NetEdge} from './orientation';
import {NET_EDGE_STYLES, useStyles} from './styles';

interface CourtGridProps {
  netEdge?: NetEdge;
  /** The result should have `flex: 1` to fill its zone. */
  renderZone: (zone: number) => ReactNode;
  /** Must give the court a size. */
  style?: StyleProp<ViewStyle>;
}

/** Our half with its net, its attack line and one cell for each of the six zones. */
export function CourtGrid({
  netEdge = 'top',
  renderZone,
  style,
}: CourtGridProps): ReactElement {
  const styles = useStyles();
  const renderRow = (zones: readonly number[]): ReactElement => (
    <View style={[styles.row, ALONG_NET[netEdge]]}>
      {zones.map(zone => (
        <View key={zone} testID={`zone-${zone}`} style={styles.cell}>
          {renderZone(zone)}
        </View>
      ))}
    </View>
  );
  return (
    <View
      style={[
        styles.court,
        FROM_NET[netEdge],
        NET_EDGE_STYLES[netEdge],
        style,
      ]}>
      {renderRow(FRONT_ROW_ZONES)}
      <View style={styles.attackLine} />
      {renderRow(BACK_ROW_ZONES)}
    </View>
  );
}
