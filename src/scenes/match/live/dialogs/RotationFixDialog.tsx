import {useState, type ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {ServePicker} from 'scenes/match/shared/ServePicker';

import type {LiveDialogProps} from './types';

export function RotationFixDialog({onClose}: LiveDialogProps): ReactElement {
  const {controller, playersById, teamNames} = useBoard();
  const {lineup, rotation} = useLiveView(view => view.court);
  const servingTeam = useLiveView(view => view.servingTeam);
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
        lineup={lineup}
        playersById={playersById}
        teamNames={teamNames}
      />
    </ConfirmDialog>
  );
}
