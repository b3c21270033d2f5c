import type {ReactElement} from 'react';

import type {SetLog} from 'types/set';
import {Notice} from 'components/Notice';
import type {OpenMatch} from 'context/match';
import {translate} from 'i18n';
import {TwoPaneForm} from 'scenes/match/form-screen';
import {LineupPanel} from 'scenes/match/lineup-editor/LineupPanel';
import {ServePanel} from 'scenes/match/lineup-editor/ServePanel';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {ConflictsDialog} from './ConflictsDialog';
import {useLineupCorrectionViewModel} from './useLineupCorrectionViewModel';

export function LineupCorrection({
  openMatch,
  set,
}: {
  openMatch: OpenMatch;
  set: SetLog;
}): ReactElement {
  const viewModel = useLineupCorrectionViewModel(openMatch, set);
  const {editor, conflicts, refusal, match} = viewModel;
  const conflictsDialog = conflicts.length > 0 && (
    <ConflictsDialog
      conflicts={conflicts}
      onSave={viewModel.onSaveWithConflicts}
      onSaveAndRerotate={viewModel.onSaveAndRerotate}
      onDismiss={viewModel.onDismissConflicts}
    />
  );
  return (
    <TwoPaneForm
      title={translate('lineup.title', {number: set.index + 1})}
      subtitle={translate('lineup.correction.subtitle')}
      dialog={viewModel.discardDialog ?? conflictsDialog}
      firstPane={<LineupPanel editor={editor} />}
      secondPane={
        <>
          <ServePanel editor={editor} />
          <Notice message={translate('lineup.correction.hint')} />
        </>
      }
      notice={refusal && <RefusalNotice refusal={refusal} match={match} />}
      submitLabel={translate('common.save')}
      disabledReason={editor.incompleteReason}
      onSubmit={viewModel.onSave}
    />
  );
}
