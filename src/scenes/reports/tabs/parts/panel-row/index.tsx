import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

import {useStyles} from './styles';

/** Equal columns in a wide landscape window, and a stack otherwise. */
export function PanelRow({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}
