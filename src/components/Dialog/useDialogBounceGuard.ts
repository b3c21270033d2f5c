import {useContext, useLayoutEffect} from 'react';

import {BounceGuardContext} from 'components/BounceGuard/context';

/** When a dialog mounts or unmounts, the second tap of a double tap would hit whatever is now under the finger. */
export function useDialogBounceGuard(): void {
  const activateBounceGuard = useContext(BounceGuardContext);
  useLayoutEffect(() => {
    activateBounceGuard();
    return activateBounceGuard;
  }, [activateBounceGuard]);
}
