import {useContext} from 'react';

import {PageActivityContext} from 'components/Screen/pageActivity';

import {TapGuideContext, useIsGuideTarget} from './guide';

interface RecordingControl {
  isTarget: boolean;
  /** Calls `handlePress` unless the page is covered or a `TapGuide` targets another control. */
  runPress: (handlePress: () => void) => void;
}

export function useRecordingControl(controlId: string): RecordingControl {
  const isPageActive = useContext(PageActivityContext);
  const guide = useContext(TapGuideContext);
  const isTarget = useIsGuideTarget(controlId);
  return {
    isTarget,
    runPress(handlePress) {
      // Hit testing happens on touch start, so a press that began before the page was covered still arrives.
      if (isPageActive() && (guide === null || isTarget)) {
        handlePress();
        guide?.onTargetPressed();
      }
    },
  };
}
