import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import {translate} from 'i18n';
import {TwoPaneForm} from 'scenes/match/form-screen';
import {DetailsPanel} from 'scenes/match/match-form/DetailsPanel';
import {FormatPanel} from 'scenes/match/match-form/FormatPanel';
import {MatchPanel} from 'scenes/match/match-form/MatchPanel';
import {RulesPanel} from 'scenes/match/match-form/RulesPanel';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {DeleteMatchDialog} from './delete-dialog';
import {EffectsDialog} from './effects-dialog';
import {useMatchSettingsViewModel} from './useMatchSettingsViewModel';

function MatchSettingsForm({
  openMatch,
  showsRulesFirst,
}: {
  openMatch: OpenMatch;
  showsRulesFirst: boolean;
}): ReactElement {
  const viewModel = useMatchSettingsViewModel(openMatch);
  const {match, guard, pendingPlans, errorMessage, refusal} = viewModel;
  const effectsDialog = pendingPlans && (
    <EffectsDialog
      plans={pendingPlans}
      onConfirm={viewModel.onConfirmPlan}
      onDismiss={viewModel.onDismissDialog}
    />
  );
  const deleteDialog = viewModel.isDeleteDialogOpen && (
    <DeleteMatchDialog
      match={match}
      guard={guard}
      onDismiss={viewModel.onDismissDialog}
    />
  );
  return (
    <FormProvider {...viewModel.form}>
      <TwoPaneForm
        title={translate('matchSetup.settings.title')}
        subtitle={match.opponent}
        dialog={guard.dialog ?? effectsDialog ?? deleteDialog}
        firstPane={
          <>
            {showsRulesFirst && <RulesPanel />}
            <MatchPanel />
            <DetailsPanel earlierMatches={viewModel.seasonMatches} />
          </>
        }
        secondPane={
          <>
            <FormatPanel />
            {!showsRulesFirst && <RulesPanel />}
            <Panel title={translate('matchSetup.settings.manage')}>
              <Button
                icon={DatabaseBackup}
                label={translate('matchSetup.settings.backUp')}
                onPress={viewModel.onBackUp}
              />
              <Button
                tone="outline"
                icon={Trash}
                label={translate('matchSetup.settings.delete')}
                onPress={viewModel.onDelete}
              />
            </Panel>
          </>
        }
        notice={
          errorMessage === null ? (
            refusal && <RefusalNotice refusal={refusal} match={match} />
          ) : (
            <Notice tone="error" message={errorMessage} />
          )
        }
        submitLabel={translate('common.save')}
        onSubmit={viewModel.onSave}
      />
    </FormProvider>
  );
}

export function MatchSettingsScene({
  route,
}: SceneProps<'matchSettings'>): ReactElement {
  const {matchId, section} = route.params;
  return (
    <QueryScene query={useOpenMatchQuery(matchId)}>
      {openMatch => (
        <MatchSettingsForm
          openMatch={openMatch}
          showsRulesFirst={section === 'rules'}
        />
      )}
    </QueryScene>
  );
}
