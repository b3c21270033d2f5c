import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useStyles} from './styles';

/** Above this, a label's longest word no longer fits a column. */
const MAX_COLUMN_FONT_SCALE = 1.5;

/** Lays short fields out in columns of equal width, or stacks them under large system text. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  if (fontScale > MAX_COLUMN_FONT_SCALE) {
    return <View style={styles.fieldStack}>{children}</View>;
  }
  return (
    <View style={styles.fieldRow}>
      {Children.map(children, child => (
        <View style={styles.fieldColumn}>{child}</View>
      ))}
    </View>
  );
}
