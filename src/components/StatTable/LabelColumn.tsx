import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {ReportRow, ReportTable} from 'formatting/tables/reportTable';

import {useRowStyles, useStyles} from './styles';

interface LabelColumnProps {
  table: ReportTable;
  rows: readonly ReportRow[];
  onHeadingPress: () => void;
  onRowPress?: (rowKey: string) => void;
}

export function LabelColumn({
  table,
  rows,
  onHeadingPress,
  onRowPress,
}: LabelColumnProps): ReactElement {
  const styles = useStyles();
  const {headingStyle, getRowStyle} = useRowStyles();
  return (
    <View testID="row-labels" style={styles.labelColumn}>
      <Touchable
        onPress={onHeadingPress}
        style={[styles.labelCell, headingStyle]}>
        <Text variant="label" tone="muted" numberOfLines={1}>
          {table.rowHeading}
        </Text>
      </Touchable>
      {rows.map((row, rowIndex) => {
        const label = row.shortLabel ?? row.label;
        const style = [styles.labelCell, getRowStyle(row, rowIndex)];
        return onRowPress && table.rows.includes(row) ? (
          <Touchable
            key={row.key}
            onPress={() => onRowPress(row.key)}
            style={style}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.link}>
              {label}
            </Text>
          </Touchable>
        ) : (
          <View key={row.key} style={style}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
