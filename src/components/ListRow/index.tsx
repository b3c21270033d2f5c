import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (
        <ChevronRight size={iconSize} color={colors.textMuted} aria-hidden />
      )}
    </Touchable>
  );
}
