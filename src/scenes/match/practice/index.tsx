import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';

export function PracticeScene({
  navigation,
  route,
}: SceneProps<'practice'>): ReactElement {
  return <Screen title={route.name} onBack={navigation.goBack} />;
}
