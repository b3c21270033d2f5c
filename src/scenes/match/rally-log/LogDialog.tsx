import type {ReactElement} from 'react';

import {Dialog} from 'components/Dialog';
import {translate} from 'i18n';
import {RepairDialog} from 'scenes/match/repair/RepairDialog';

import {RerotateDialog} from './conflicts/RerotateDialog';
import {ReviewList} from './conflicts/ReviewList';
import type {DialogRequest} from './dialogRequests';
import {EventDialog} from './event-dialog';
import {InsertionDialog} from './InsertionDialog';
import {SetResultDialog} from './SetResultDialog';
import type {RallyLogViewModel} from './useRallyLogViewModel';

export function LogDialog({
  request,
  viewModel,
}: {
  request: DialogRequest;
  viewModel: RallyLogViewModel;
}): ReactElement {
  const {match, commands} = viewModel;
  const {closeDialog} = commands;
  switch (request.type) {
    case 'review':
      return (
        <Dialog
          title={translate('rallyLog.conflicts.title')}
          onDismiss={closeDialog}>
          <ReviewList viewModel={viewModel} />
        </Dialog>
      );
    case 'insertion':
      return (
        <InsertionDialog position={request.position} commands={commands} />
      );
    case 'event':
      return (
        <EventDialog
          match={match}
          position={request.position}
          event={request.event}
          commands={commands}
        />
      );
    case 'setResult':
      return (
        <SetResultDialog
          match={match}
          set={request.set}
          onClose={closeDialog}
        />
      );
    case 'rerotate':
      return (
        <RerotateDialog match={match} set={request.set} onClose={closeDialog} />
      );
    case 'proposal':
      return (
        <RepairDialog
          {...request.proposal}
          match={match}
          onApplied={closeDialog}
          onDismiss={closeDialog}
        />
      );
  }
}
