import type {ReactElement} from 'react';

import {useSeasonRosterQuery} from 'context/queries';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {FormScreen} from 'components/FormScreen';
import {QueryScene} from 'scenes/shared/QueryContent';
import type {SeasonRoster} from 'stats/report';

import {Preview} from './preview';
import {SourcePicker} from './SourcePicker';
import {SubmitButton} from './SubmitButton';
import {useRosterImportViewModel} from './useRosterImportViewModel';

function RosterImport({roster}: {roster: SeasonRoster}): ReactElement {
  const viewModel = useRosterImportViewModel(roster);
  const {previewRows} = viewModel;
  return (
    <FormScreen
      narrow
      scrolls={previewRows === null}
      title={translate(
        previewRows ? 'rosterImport.preview.title' : 'rosterImport.title',
      )}
      subtitle={roster.season.name}
      onBack={viewModel.onBack}
      dialog={viewModel.discardDialog}
      failureMessage={viewModel.failureMessage}
      submitButtons={<SubmitButton viewModel={viewModel} />}>
      {previewRows ? (
        <Preview rows={previewRows} onToggleRow={viewModel.onToggleRow} />
      ) : (
        <SourcePicker seasonId={roster.season.id} viewModel={viewModel} />
      )}
    </FormScreen>
  );
}

export function RosterImportScene({
  route,
}: SceneProps<'rosterImport'>): ReactElement {
  return (
    <QueryScene query={useSeasonRosterQuery(route.params.seasonId)}>
      {roster => <RosterImport roster={roster} />}
    </QueryScene>
  );
}
