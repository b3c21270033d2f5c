import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {describeSpots} from 'formatting/spots';
import {ZONE_GRID} from 'rules/zones';
import {countSpotsByZone, type ChartSpot} from 'stats/spots';

import type {FactCardStyles} from './styles';

interface KillZoneMapProps {
  spots: readonly ChartSpot[];
  styles: FactCardStyles;
}

/** Our half with the net on top. Unlike `CourtChart`, its counts stay legible at thumbnail size. */
export function KillZoneMap({spots, styles}: KillZoneMapProps): ReactElement {
  const countsByZone = countSpotsByZone(spots);
  const maxCount = Math.max(1, ...countsByZone.values());
  return (
    <View
      role="img"
      aria-label={describeSpots(spots, 'us')}
      style={styles.court}>
      {ZONE_GRID.map((zones, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.zoneRow, rowIndex === 0 && styles.frontZoneRow]}>
          {zones.map(zone => {
            const killCount = countsByZone.get(zone) ?? 0;
            return (
              <View key={zone} style={styles.zone}>
                <View style={[styles.heat, {opacity: killCount / maxCount}]} />
                {killCount > 0 && (
                  <Text variant="heading" style={styles.detailText}>
                    {killCount}
                  </Text>
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
