import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {MetricButton} from 'components/MetricButton';
import {Text} from 'components/Text';
import type {ReportCell} from 'formatting/tables/reportTable';

interface FigureTileProps {
  label: string;
  /** Spoken instead of an abbreviated `label`. */
  spokenLabel?: string;
  cell: ReportCell;
  style: StyleProp<ViewStyle>;
}

/** One number in large type, between its label and its detail. */
export function FigureTile({
  label,
  spokenLabel = label,
  cell,
  style,
}: FigureTileProps): ReactElement {
  return (
    <MetricButton label={spokenLabel} cell={cell} style={style}>
      <Text variant="label" tone="gold" align="center">
        {label}
      </Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {cell.text}
      </Text>
      {cell.detail !== null && (
        <Text variant="caption" tone="muted" align="center">
          {cell.detail}
        </Text>
      )}
    </MetricButton>
  );
}
