import type {ReactElement} from 'react';

import {Page} from 'components/Screen/Page';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';

import {LiveBoard} from './board';
import {BoardContext} from './board/context';
import {ScoreboardHeader} from './board/scoreboard';
import {EndMatchDialog} from './dialogs/EndMatchDialog';
import {EndSetDialog} from './dialogs/EndSetDialog';
import {LeaveDialog} from './dialogs/LeaveDialog';
import {LiberoDialog} from './dialogs/LiberoDialog';
import {MoreDialog} from './dialogs/MoreDialog';
import {RotationFixDialog} from './dialogs/RotationFixDialog';
import {TouchDialog} from './dialogs/TouchDialog';
import {useLiveViewModel} from './useLiveViewModel';

const DIALOGS = {
  more: MoreDialog,
  libero: LiberoDialog,
  rotationFix: RotationFixDialog,
  endSet: EndSetDialog,
  endMatch: EndMatchDialog,
  leave: LeaveDialog,
};

function LiveMatch(openMatch: OpenMatch): ReactElement {
  const {board, dialog, ...dialogProps} = useLiveViewModel(openMatch);
  const renderDialog = (): ReactElement | null => {
    if (dialog?.name === 'touch') {
      return (
        <TouchDialog
          targetIndex={dialog.targetIndex}
          onClose={dialogProps.onClose}
        />
      );
    }
    const NamedDialog = dialog && DIALOGS[dialog.name];
    return NamedDialog && <NamedDialog {...dialogProps} />;
  };
  return (
    <BoardContext value={board}>
      <Page dialog={renderDialog()}>
        <LiveBoard header={<ScoreboardHeader />} />
      </Page>
    </BoardContext>
  );
}

export function LiveScene({route}: SceneProps<'live'>): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(route.params.matchId)}>
      {openMatch => <LiveMatch {...openMatch} />}
    </QueryScene>
  );
}
