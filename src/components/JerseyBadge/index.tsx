import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

export function JerseyBadge({
  jersey,
  isLibero = false,
}: {
  jersey: string;
  isLibero?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isLibero && styles.liberoDisc]}>
      <Text variant="title" tone={isLibero ? 'onLight' : 'normal'}>
        {jersey}
      </Text>
    </View>
  );
}
