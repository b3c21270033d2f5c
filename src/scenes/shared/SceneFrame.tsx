import {useNavigationState} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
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

/** A relaunch restores Home and Season beneath Live. They are mounted once Live is left. */
function useIsMountDeferred(routeName: RouteName): boolean {
  const isBeneathLive = useNavigationState(({routes}) => {
    const routeNames = routes.map(({name}) => name);
    return routeNames.lastIndexOf(routeName) < routeNames.indexOf('live');
  });
  const [isDeferred, setIsDeferred] = useState(isBeneathLive);
  if (isDeferred && !isBeneathLive) {
    setIsDeferred(false);
  }
  return isDeferred;
}

function SceneFrame({route, children}: SceneFrameProps): ReactElement {
  const isMountDeferred = useIsMountDeferred(route.name);
  return (
    <View style={useStyles().frame}>
      <ErrorBoundary FallbackComponent={SceneError}>
        {!isMountDeferred && children}
      </ErrorBoundary>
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
