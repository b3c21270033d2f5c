import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Text} from 'components/Text';
import {formatTouch} from 'formatting/touches';
import {translate} from 'i18n';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import type {RallyEditViewModel} from 'scenes/match/rally-edit/useRallyEditViewModel';

import {TouchPad} from './TouchPad';

/** As many as fit one line, so that the pad never moves between taps. */
const VISIBLE_TOUCH_COUNT = 3;

interface TouchPadDialogProps {
  viewModel: RallyEditViewModel;
  /** The number of stored touches that stay after the inserted ones. */
  followingCount: number;
}

export function TouchPadDialog({
  viewModel,
  followingCount,
}: TouchPadDialogProps): ReactElement {
  const {match, draft, snapshot, position} = viewModel;
  const insertionIndex = draft.rally.touches.length - followingCount;
  const [firstInsertionIndex] = useState(insertionIndex);
  const precedingTouches = draft.analysis.touches
    .filter(({touchIndex}) => touchIndex !== null)
    .slice(0, insertionIndex)
    .slice(-VISIBLE_TOUCH_COUNT)
    .map(touch => formatTouch(touch, match.playersById));
  return (
    <Dialog
      title={translate(
        followingCount === 0
          ? 'rallyLog.editor.addTouches'
          : 'rallyLog.editor.insertTouches',
      )}
      dismissLabel={translate('rallyLog.editor.done')}
      onDismiss={viewModel.onCloseDialog}
      actions={
        <Button
          icon={Undo2}
          label={translate('rallyLog.editor.takeBack')}
          disabled={insertionIndex === firstInsertionIndex}
          onPress={() => draft.removeTouch(insertionIndex - 1)}
        />
      }>
      <Text
        accessibilityLiveRegion="polite"
        variant="bodyStrong"
        tone="gold"
        numberOfLines={1}
        ellipsizeMode="head">
        {precedingTouches.length === 0
          ? translate('rallyLog.editor.padHint')
          : [...precedingTouches, '…'].join(' › ')}
      </Text>
      <TouchPad
        lineup={snapshot.lineup}
        rotation={draft.rally.rotation}
        liberoIds={listAvailableLiberoIds(snapshot, position.set.log)}
        playersById={match.playersById}
        onTouch={(playerId, override) =>
          draft.addTouch(followingCount, playerId, override)
        }
      />
    </Dialog>
  );
}
