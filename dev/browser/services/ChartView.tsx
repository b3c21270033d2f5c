import type {ReactElement} from 'react';

import type {ChartViewProps} from 'services/views';

export function ChartView({
  accessibilityLabel,
  height,
}: ChartViewProps): ReactElement {
  return <iframe title={accessibilityLabel} height={height} />;
}
