import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';

import {Notice} from 'components/Notice';
import {useStoredQuery} from 'context/queries';
import {translate} from 'i18n';
import {proposeMatch, type MatchProposal} from 'operations/matchSetup';
import {TwoPaneForm} from 'scenes/match/form-screen';
import {LineupPanel} from 'scenes/match/lineup-editor/LineupPanel';
import {ServePanel} from 'scenes/match/lineup-editor/ServePanel';
import {MatchPanel} from 'scenes/match/match-form/MatchPanel';
import type {SceneProps} from 'scenes/routes';
import {QueryScene} from 'scenes/shared/QueryContent';

import {MoreOptions} from './MoreOptions';
import {useMatchSetupViewModel} from './useMatchSetupViewModel';

function MatchSetupForm({proposal}: {proposal: MatchProposal}): ReactElement {
  const viewModel = useMatchSetupViewModel(proposal);
  const {editor, isMidSet, errorMessage} = viewModel;
  return (
    <FormProvider {...viewModel.form}>
      <TwoPaneForm
        title={translate('matchSetup.title')}
        subtitle={proposal.season.name}
        dialog={viewModel.discardDialog}
        firstPane={
          <>
            <MatchPanel earlierMatches={proposal.earlierMatches} />
            <MoreOptions
              earlierMatches={proposal.earlierMatches}
              expanded={viewModel.showsMoreOptions}
              onToggle={viewModel.onToggleMoreOptions}
            />
          </>
        }
        secondPane={
          <>
            <ServePanel editor={editor} isMidSet={isMidSet} />
            <LineupPanel editor={editor} isMidSet={isMidSet} />
          </>
        }
        notice={
          errorMessage !== null && (
            <Notice tone="error" message={errorMessage} />
          )
        }
        submitLabel={translate('matchSetup.start')}
        submitSummary={viewModel.lineupSummary}
        disabledReason={editor.incompleteReason}
        isSubmitting={viewModel.isStarting}
        onSubmit={viewModel.onStart}
      />
    </FormProvider>
  );
}

export function MatchSetupScene({
  route,
}: SceneProps<'matchSetup'>): ReactElement {
  const {seasonId} = route.params;
  const query = useStoredQuery(['matchProposal', seasonId], runtime =>
    proposeMatch(runtime, seasonId),
  );
  return (
    <QueryScene query={query}>
      {proposal => <MatchSetupForm proposal={proposal} />}
    </QueryScene>
  );
}
