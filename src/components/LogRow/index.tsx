import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface LogRowProps extends Omit<TouchableProps, 'children'> {
  /** A `ScoreTile` or an icon. Its column has the same width in every row. */
  leading: ReactNode;
  /** A small line above the title. */
  overline?: string;
  title: string;
  detail?: string;
  warning?: string;
}

/** One line of a set's history. */
export function LogRow({
  leading,
  overline,
  title,
  detail,
  warning,
  style,
  ...touchableProps
}: LogRowProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.row, style, Boolean(warning) && styles.flaggedRow]}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.text}>
        {overline ? (
          <Text variant="label" tone="muted">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        {warning ? (
          <View style={styles.warning}>
            <TriangleAlert
              size={iconSize - 4}
              color={colors.amberOutline}
              aria-hidden
            />
            <Text variant="label" tone="warning" style={styles.text}>
              {warning}
            </Text>
          </View>
        ) : null}
      </View>
      <ChevronRight size={iconSize} color={colors.textMuted} aria-hidden />
    </Touchable>
  );
}
