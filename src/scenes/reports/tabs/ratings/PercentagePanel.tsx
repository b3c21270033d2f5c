import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MetricButton} from 'components/MetricButton';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {ReportRow} from 'formatting/tables/reportTable';
import {Bar} from 'scenes/reports/tabs/parts/bar';

import {useStyles} from './styles';

interface PercentagePanelProps {
  title: string;
  hint: string;
  /** The first cell of each is a percentage. */
  rows: readonly ReportRow[];
  barColor: string;
}

export function PercentagePanel({
  title,
  hint,
  rows,
  barColor,
}: PercentagePanelProps): ReactElement {
  const styles = useStyles();
  return (
    <Panel title={title} hint={hint}>
      <View>
        {rows.map(
          ({key, label, cells: [cell]}) =>
            cell && (
              <MetricButton
                key={key}
                label={`${title}, ${label}`}
                cell={cell}
                style={styles.row}>
                <Text
                  variant="bodyStrong"
                  numberOfLines={2}
                  style={styles.label}>
                  {label}
                </Text>
                <Bar fraction={cell.value ?? 0} color={barColor} />
                <View style={styles.value}>
                  <Text variant="bodyStrong">{cell.text}</Text>
                  {cell.detail !== null && (
                    <Text variant="caption" tone="muted">
                      {cell.detail}
                    </Text>
                  )}
                </View>
              </MetricButton>
            ),
        )}
      </View>
    </Panel>
  );
}
