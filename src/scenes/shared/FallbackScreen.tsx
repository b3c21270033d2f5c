import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';

import {Screen} from 'components/Screen';
import {translate} from 'i18n';

/** Keeps the header and the way back on screen while a scene has nothing of its own to show. */
export function FallbackScreen({children}: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title={translate('common.appName')}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </Screen>
  );
}
