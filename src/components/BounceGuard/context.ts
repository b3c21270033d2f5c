import {createContext} from 'react';

/** A stable function that makes the whole app ignore new taps for `BOUNCE_INTERVAL_MS`. */
export const BounceGuardContext = createContext<() => void>(() => {});
