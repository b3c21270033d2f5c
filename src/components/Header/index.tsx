import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {BackButton} from './BackButton';
import {useStyles} from './styles';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function HeaderBar({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().bar}>{children}</View>;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.side}>
        {onBack && <BackButton onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="title" align="center" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>
        <View style={styles.actions}>{actions}</View>
      </View>
    </HeaderBar>
  );
}
