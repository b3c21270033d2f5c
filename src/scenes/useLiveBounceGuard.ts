import type {InitialState, NavigationState} from '@react-navigation/native';
import {useContext, useRef} from 'react';

import {BounceGuardContext} from 'components/BounceGuard/context';

function isLiveOnTop(state: InitialState | undefined): boolean {
  return state?.routes.at(-1)?.name === 'live';
}

/**
 * Returns the navigator's `onStateChange`. One tap on Live, or on a scene that it opens,
 * changes the match, so the second tap of a double tap must not cross between them.
 */
export function useLiveBounceGuard(
  initialState: InitialState,
): (state: NavigationState | undefined) => void {
  const activateBounceGuard = useContext(BounceGuardContext);
  const wasLiveOnTopRef = useRef(isLiveOnTop(initialState));
  return state => {
    if (isLiveOnTop(state) !== wasLiveOnTopRef.current) {
      wasLiveOnTopRef.current = isLiveOnTop(state);
      activateBounceGuard();
    }
  };
}
