import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from 'components/Touchable';
import {formatCell, type ReportCell} from 'formatting/tables/reportTable';
import type {Metric} from 'stats/metrics';

/** Opens the rallies behind a number. Without a provider, numbers are not buttons. */
export const OpenMetricContext = createContext<
  ((metric: Metric) => void) | null
>(null);

interface MetricButtonProps extends PropsWithChildren {
  /** Spoken before the cell's value, such as "12 Ortiz, Kills". */
  label: string;
  cell: ReportCell;
  style?: StyleProp<ViewStyle>;
}

/** Wraps one number of a report. It is a button only when rallies contribute to the number. */
export function MetricButton({
  label,
  cell,
  style,
  children,
}: MetricButtonProps): ReactElement {
  const openMetric = useContext(OpenMetricContext);
  const {metric} = cell;
  const spokenLabel = `${label}: ${formatCell(cell)}`;
  return metric && openMetric ? (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => openMetric(metric)}
      style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={style}>
      {children}
    </View>
  );
}
