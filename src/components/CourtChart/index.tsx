import {useMemo, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {SvgXml} from 'react-native-svg';

import type {Team} from 'types/rally';
import {SCREEN_COURT_PALETTE} from 'configuration/courtPalettes';
import {buildCourtChartSvg} from 'formatting/courtChartSvg';
import {describeSpots} from 'formatting/spots';

import {Legend, type LegendProps} from './Legend';
import {useStyles} from './styles';
import {ZoneButtons} from './ZoneButtons';

interface CourtChartProps extends LegendProps {
  /** Spoken before the counts, not shown. */
  title: string;
  /** The half that the balls land in. */
  half: Team;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent's width; its height follows from the court's proportions. */
export function CourtChart({
  title,
  half,
  style,
  ...legendProps
}: CourtChartProps): ReactElement {
  const styles = useStyles();
  const {spots, mode, onSelect} = legendProps;
  const svg = useMemo(
    () =>
      buildCourtChartSvg(spots, {half, mode, palette: SCREEN_COURT_PALETTE}),
    [spots, half, mode],
  );
  return (
    <View style={[styles.chart, style]}>
      <View style={styles.court}>
        <View
          accessible
          role="img"
          aria-label={`${title}. ${describeSpots(spots, half)}`}
          style={styles.picture}>
          <SvgXml xml={svg} width="100%" height="100%" />
        </View>
        {onSelect && (
          <ZoneButtons spots={spots} half={half} onSelect={onSelect} />
        )}
      </View>
      <Legend {...legendProps} />
    </View>
  );
}
