import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {useStyles} from './styles';

export function Card({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}
