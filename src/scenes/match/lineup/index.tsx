import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';

export function LineupScene({
  navigation,
  route,
}: SceneProps<'lineup'>): ReactElement {
  return <Screen title={route.name} onBack={navigation.goBack} />;
}
