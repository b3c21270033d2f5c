import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';

export function PlayerEditScene({
  navigation,
  route,
}: SceneProps<'playerEdit'>): ReactElement {
  return <Screen title={route.name} onBack={navigation.goBack} />;
}
