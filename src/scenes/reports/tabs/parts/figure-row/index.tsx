import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MetricButton} from 'components/MetricButton';
import {Text} from 'components/Text';
import type {TableTotal} from 'formatting/tables/reportTable';

import {useStyles} from './styles';

interface FigureRowProps {
  totals: readonly TableTotal[];
  labelField: 'name' | 'abbreviation';
}

/** A tab's headline numbers in large type. */
export function FigureRow({totals, labelField}: FigureRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {totals.map(({column, cell}) => (
        <MetricButton
          key={column.id}
          label={column.name}
          cell={cell}
          style={[styles.tile, labelField === 'name' && styles.wideTile]}>
          <Text variant="label" tone="gold" align="center">
            {column[labelField]}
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
      ))}
    </View>
  );
}
