import X from 'lucide-react-native/icons/x';
import {useContext, type ReactElement} from 'react';

import {BounceGuardContext} from 'components/BounceGuard/context';
import {Button} from 'components/Button';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Dialog} from 'components/Dialog';
import {describeRally} from 'formatting/rallies';
import {formatTouch} from 'formatting/touches';
import {translate} from 'i18n';
import {findRatingTargetIndex} from 'rules/rally/annotations';
import {useBoard} from 'scenes/match/live/board/context';
import {TouchFields} from 'scenes/match/shared/TouchFields';

import {useStyles} from './styles';
import {useTouchDialogViewModel} from './useTouchDialogViewModel';

interface TouchDialogProps {
  targetIndex: number;
  onClose: () => void;
}

/** Corrects the latest rally's touches in place. Each change applies at once and can be undone. */
export function TouchDialog({
  targetIndex,
  onClose,
}: TouchDialogProps): ReactElement {
  const styles = useStyles();
  const {playersById, onEditTouch} = useBoard();
  const activateBounceGuard = useContext(BounceGuardContext);
  const {analysis, playerIds, taggedNumbers, onChangeTouch, onRemoveTouch} =
    useTouchDialogViewModel(targetIndex);
  const touch = analysis.touches[targetIndex];
  const touchIndex = touch?.touchIndex ?? null;
  const selectTouch = (index: number): void => {
    // Each touch has different fields, so the dialog resizes under the finger.
    activateBounceGuard();
    onEditTouch(index);
  };
  const tagAndClose = (opponentNumber: number): void => {
    onChangeTouch({opponentNumber});
    onClose();
  };
  return (
    <Dialog
      title={describeRally(analysis, playersById)}
      dismissLabel={translate('live.touchEditor.done')}
      onDismiss={onClose}>
      <ChoiceGroup
        label={translate('live.touchEditor.touches')}
        options={analysis.touches.map((other, index) => ({
          value: index,
          label: formatTouch(other, playersById),
        }))}
        value={targetIndex}
        onSelect={selectTouch}
      />
      {touchIndex !== null && (
        <Button
          tone="mauve"
          icon={X}
          label={translate('live.touchEditor.remove')}
          onPress={() => {
            onRemoveTouch(touchIndex);
            onClose();
          }}
          style={styles.inlineButton}
        />
      )}
      {touch?.team === 'them' && taggedNumbers.length > 0 && (
        <ChoiceGroup
          label={translate('live.touchEditor.taggedBefore')}
          options={taggedNumbers.map(number => ({
            value: number,
            label: String(number),
          }))}
          value={touch.tap.opponentNumber ?? undefined}
          onSelect={tagAndClose}
        />
      )}
      {touch && (
        <TouchFields
          rally={analysis.rally}
          touch={touch}
          isRatable={findRatingTargetIndex(analysis) === targetIndex}
          playerIds={playerIds}
          playersById={playersById}
          onChange={onChangeTouch}
        />
      )}
    </Dialog>
  );
}
