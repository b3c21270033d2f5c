import {useState, type ReactElement} from 'react';

import {TEAMS, type Team} from 'types/rally';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';

import type {LiveDialogProps} from './types';

export function EndSetDialog({onClose}: LiveDialogProps): ReactElement {
  const {controller, teamNames} = useBoard();
  const {us, them} = useLiveView(view => view.scoreboard.scores);
  // Undefined until the user has chosen; null is the choice "Nobody".
  const [winner, setWinner] = useState<Team | null>();
  const endSet = (): void => {
    controller.dispatch({type: 'endSet', winner: winner ?? null});
    onClose();
  };
  return (
    <ConfirmDialog
      title={translate('live.endSet.title', {score: formatScore(us, them)})}
      message={translate('live.endSet.message')}
      confirmLabel={translate('live.menu.endSet')}
      confirmDisabled={winner === undefined}
      onConfirm={endSet}
      onDismiss={onClose}>
      <ChoiceGroup<Team | null>
        label={translate('live.endSet.winner')}
        options={[
          ...TEAMS.map(team => ({value: team, label: teamNames[team]})),
          {value: null, label: translate('live.endSet.nobody')},
        ]}
        value={winner}
        onSelect={setWinner}
      />
    </ConfirmDialog>
  );
}
