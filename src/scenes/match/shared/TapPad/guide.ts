import {createContext, useContext} from 'react';

/** While a guide is provided, only the control with `targetId` responds. */
export interface TapGuide {
  targetId: string;
  onTargetPressed: () => void;
}

export const TapGuideContext = createContext<TapGuide | null>(null);

export function useIsGuideTarget(controlId: string): boolean {
  return useContext(TapGuideContext)?.targetId === controlId;
}
