import type {ReactElement} from 'react';

import {Page} from 'components/Screen/Page';
import {RuntimeContext} from 'context/services';
import {Navigator} from 'scenes';
import {FailureState} from 'scenes/shared/FailureState';

import {useStartupViewModel} from './useStartupViewModel';

export function StartupScene(): ReactElement {
  const {data: launch, error, refetch} = useStartupViewModel();
  if (launch === undefined) {
    return (
      <Page>
        {error && (
          <FailureState kind="loadFailed" error={error} onRetry={refetch} />
        )}
      </Page>
    );
  }
  return (
    <RuntimeContext value={launch.runtime}>
      <Navigator initialState={launch.initialState} />
    </RuntimeContext>
  );
}
