import {useState, type ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {useMatchState} from 'context/match';
import {translate} from 'i18n';
import {useBoard} from 'scenes/match/live/board/context';
import {getLastSet} from 'scenes/match/live/model/liveView';
import {ServePicker} from 'scenes/match/shared/ServePicker';

import type {LiveDialogProps} from './types';

export function RotationFixDialog({onClose}: LiveDialogProps): ReactElement {
  const {controller, recorder, playersById, teamNames} = useBoard();
  const {current} = getLastSet(useMatchState(recorder));
  const {servingTeam, rotation} = current;
  const [selection, setSelection] = useState({servingTeam, rotation});
  const fixRotation = (): void => {
    controller.dispatch({type: 'fixRotation', ...selection});
    onClose();
  };
  return (
    <ConfirmDialog
      title={translate('live.menu.rotationFix')}
      confirmLabel={translate('live.rotationFix.confirm')}
      onConfirm={fixRotation}
      onDismiss={onClose}>
      <ServePicker
        value={selection}
        onChange={setSelection}
        snapshot={current}
        playersById={playersById}
        teamNames={teamNames}
      />
    </ConfirmDialog>
  );
}
