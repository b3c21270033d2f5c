import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';

export function MatchSetupScene({
  navigation,
  route,
}: SceneProps<'matchSetup'>): ReactElement {
  return <Screen title={route.name} onBack={navigation.goBack} />;
}
