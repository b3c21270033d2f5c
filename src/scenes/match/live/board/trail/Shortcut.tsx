import type {ReactElement} from 'react';

import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {LabeledPad} from 'scenes/match/shared/TapPad/LabeledPad';

import {countHiddenTouches} from './overflow';

export const SHORTCUT_CONTROL_ID = 'shortcut';

/** Sent free during a rally; afterwards the other reading of ambiguous taps, or tagging their player. */
export function Shortcut({slotCount}: {slotCount: number}): ReactElement {
  const {controller, onEditTouch} = useBoard();
  const shortcut = useLiveView(view => view.trailShortcut);
  const areOurTouchesHidden = useLiveView(({trail}) => {
    const hiddenCount = countHiddenTouches(trail.length, slotCount);
    return (
      hiddenCount > 0 &&
      trail.slice(hiddenCount).every(({team}) => team === 'them')
    );
  });
  switch (shortcut.type) {
    case 'sentFree':
      return (
        <LabeledPad
          controlId={SHORTCUT_CONTROL_ID}
          label={translate('live.trail.sentFree')}
          tone={shortcut.isSelected ? 'light' : 'outline'}
          disabled={!shortcut.isEnabled || areOurTouchesHidden}
          selected={shortcut.isSelected}
          onPress={() => controller.dispatch({type: 'toggleSentFree'})}
        />
      );
    case 'alternative': {
      const {rallyId, targetIndex, kind} = shortcut;
      return (
        <LabeledPad
          controlId={SHORTCUT_CONTROL_ID}
          label={translate('live.trail.alternative', {
            kind: translate(`volleyball.kinds.${kind}`),
          })}
          tone="mauve"
          onPress={() =>
            controller.dispatch({
              type: 'annotateTouch',
              rallyId,
              targetIndex,
              changes: {override: kind},
            })
          }
        />
      );
    }
    case 'tag':
      return (
        <LabeledPad
          controlId={SHORTCUT_CONTROL_ID}
          label={translate('live.trail.tag')}
          tone="opponent"
          onPress={() => onEditTouch(shortcut.targetIndex)}
        />
      );
  }
}
