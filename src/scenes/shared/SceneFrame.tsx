import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {View} from 'react-native';

import type {RouteName} from 'scenes/routes';

import {FailureState} from './FailureState';
import {FallbackScreen} from './FallbackScreen';
import {useStyles} from './styles';
import {UnsavedBanner} from './UnsavedBanner';

interface SceneFrameProps {
  route: {name: RouteName};
  children: ReactElement;
}

function SceneError({error, resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <FallbackScreen>
      <FailureState
        kind="screenFailed"
        error={error}
        onRetry={resetErrorBoundary}
      />
    </FallbackScreen>
  );
}

function SceneFrame({route, children}: SceneFrameProps): ReactElement {
  return (
    <View style={useStyles().frame}>
      <ErrorBoundary FallbackComponent={SceneError}>{children}</ErrorBoundary>
      {/* Live shows a failed write in space of its own, so that no button moves. */}
      {route.name !== 'live' && <UnsavedBanner />}
    </View>
  );
}

export function renderSceneFrame({
  route,
  children,
}: SceneFrameProps): ReactElement {
  return <SceneFrame route={route}>{children}</SceneFrame>;
}
