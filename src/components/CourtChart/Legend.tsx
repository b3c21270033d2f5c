import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {SCREEN_COURT_PALETTE} from 'configuration/courtPalettes';
import {
  buildMarkerSvg,
  selectMarkedSpots,
  type CourtChartMode,
} from 'formatting/courtChartSvg';
import {formatZoneCount, listLegendEntries} from 'formatting/spots';
import {isOutOfBounds} from 'rules/zones';
import type {ChartSpot, SpotFilter, SpotResult} from 'stats/spots';

import {useStyles} from './styles';

export interface LegendProps {
  spots: readonly ChartSpot[];
  skill: SpotFilter['skill'];
  mode: CourtChartMode;
  /** Makes each zone and legend entry a button. */
  onSelect?: (selection: Pick<SpotFilter, 'zone' | 'result'>) => void;
}

interface LegendItemProps {
  text: string;
  /** The result whose marker precedes the text. */
  result?: SpotResult;
  onPress?: () => void;
}

const MARKER_SIZE = 16;

function LegendItem({text, result, onPress}: LegendItemProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {result && (
        <SvgXml
          xml={buildMarkerSvg(result, SCREEN_COURT_PALETTE)}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          aria-hidden
        />
      )}
      <Text variant="label">{text}</Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.legendItem}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.legendItem}>{content}</View>
  );
}

export function Legend({
  spots,
  skill,
  mode,
  onSelect,
}: LegendProps): ReactElement {
  const styles = useStyles();
  const outCount = spots.filter(isOutOfBounds).length;
  const markedSpots = selectMarkedSpots(spots, mode);
  return (
    <View style={[styles.legend, onSelect && styles.buttonLegend]}>
      {listLegendEntries(spots, skill).map(({result, text}) => (
        <LegendItem
          key={result}
          text={text}
          result={
            markedSpots.some(spot => spot.result === result)
              ? result
              : undefined
          }
          onPress={onSelect && (() => onSelect({result}))}
        />
      ))}
      {mode === 'heatMap' && outCount > 0 && (
        <LegendItem
          text={formatZoneCount(null, outCount)}
          onPress={onSelect && (() => onSelect({zone: null}))}
        />
      )}
    </View>
  );
}
