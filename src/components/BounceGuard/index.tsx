import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import {BOUNCE_INTERVAL_MS} from 'configuration/input';

import {BounceGuardContext} from './context';
import {TapBlocker} from './TapBlocker';

/**
 * Wraps the navigator, because a dialog's button may change the scene. It uses an overlay
 * because `pointerEvents: 'none'` on an ancestor can blur a focused text input on iOS.
 */
export function BounceGuard({children}: PropsWithChildren): ReactElement {
  // Unique for each activation, so that the timeout restarts.
  const [activationId, setActivationId] = useState<symbol | null>(null);
  const activateGuard = useCallback(() => setActivationId(Symbol()), []);
  useEffect(() => {
    if (activationId === null) {
      return undefined;
    }
    const timer = setTimeout(() => setActivationId(null), BOUNCE_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [activationId]);
  return (
    <BounceGuardContext value={activateGuard}>
      {children}
      {activationId !== null && <TapBlocker />}
    </BounceGuardContext>
  );
}
