import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {TableTotal} from 'formatting/tables/reportTable';
import {FigureTile} from 'scenes/reports/tabs/parts/figure-tile';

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
        <FigureTile
          key={column.id}
          label={column[labelField]}
          spokenLabel={column.name}
          cell={cell}
          style={[styles.tile, labelField === 'name' && styles.wideTile]}
        />
      ))}
    </View>
  );
}
