import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

import {useStyles} from './styles';

/** Lays short fields out in columns of equal width. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fieldRow}>
      {Children.map(children, child => (
        <View style={styles.fieldColumn}>{child}</View>
      ))}
    </View>
  );
}
