import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Spot, Team} from 'types/rally';
import {Touchable} from 'components/Touchable';
import {
  CHART_HEIGHT,
  CHART_WIDTH,
  listZoneCells,
} from 'formatting/courtChartSvg';
import {formatZoneCount} from 'formatting/spots';
import {countSpotsByZone} from 'stats/spots';

import {useStyles} from './styles';

interface ZoneButtonsProps {
  spots: readonly Spot[];
  half: Team;
  onSelect: (selection: {zone: number}) => void;
}

/** A transparent button over each zone that holds a spot. */
export function ZoneButtons({
  spots,
  half,
  onSelect,
}: ZoneButtonsProps): ReactElement {
  const styles = useStyles();
  const counts = countSpotsByZone(spots);
  return (
    <>
      {listZoneCells(half).map(({zone, x, y}) => {
        const count = counts.get(zone);
        return count === undefined ? null : (
          <Touchable
            key={zone}
            aria-label={formatZoneCount(zone, count)}
            onPress={() => onSelect({zone})}
            style={[
              styles.zone,
              {
                left: `${(100 * x) / CHART_WIDTH}%`,
                top: `${(100 * y) / CHART_HEIGHT}%`,
              },
            ]}>
            {({pressed}) => pressed && <View style={styles.pressedZone} />}
          </Touchable>
        );
      })}
    </>
  );
}
