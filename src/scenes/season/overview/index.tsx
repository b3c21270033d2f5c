import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';

export function SeasonScene({
  navigation,
  route,
}: SceneProps<'season'>): ReactElement {
  return <Screen title={route.name} onBack={navigation.goBack} />;
}
