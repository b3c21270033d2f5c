import {createContext, useContext} from 'react';

/** While a guide is provided, only the control with `targetId` responds. */
export interface TapGuide {
  targetId: string;
  onTargetPressed: () => void;
}

export const TapGuideContext = createContext<TapGuide | null>(null);

interface GuidedControl {
  isTarget: boolean;
  runGuided: (handlePress: () => void) => void;
}

export function useGuidedControl(controlId: string): GuidedControl {
  const guide = useContext(TapGuideContext);
  const isTarget = guide?.targetId === controlId;
  return {
    isTarget,
    runGuided(handlePress) {
      if (guide === null || isTarget) {
        handlePress();
        guide?.onTargetPressed();
      }
    },
  };
}
