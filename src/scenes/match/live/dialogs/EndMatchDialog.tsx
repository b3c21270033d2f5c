import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';

import type {LiveDialogProps} from './types';

export function EndMatchDialog({onClose}: LiveDialogProps): ReactElement {
  const {controller} = useBoard();
  const {us, them} = useLiveView(view => view.scoreboard.setsWon);
  const endMatch = (): void => {
    controller.dispatch({type: 'updateMatch', changes: {endedManually: true}});
    onClose();
  };
  return (
    <ConfirmDialog
      title={translate('live.endMatch.title')}
      message={translate('live.endMatch.message', {
        score: formatScore(us, them),
      })}
      confirmLabel={translate('live.menu.endMatch')}
      onConfirm={endMatch}
      onDismiss={onClose}
    />
  );
}
