import type {ReactElement} from 'react';

import {Chip} from 'components/Chip';
import {Panel} from 'components/Panel';
import {translate} from 'i18n';
import {OutcomeGrid} from 'scenes/match/shared/OutcomeGrid';

import type {RallyEditViewModel} from './useRallyEditViewModel';

export function OutcomePanel({
  viewModel: {draft, enabledOutcomes},
}: {
  viewModel: RallyEditViewModel;
}): ReactElement {
  const {servingTeam, outcome} = draft.rally;
  return (
    <Panel
      title={translate('rallyLog.editor.outcome')}
      hint={translate('rallyLog.editor.outcomeHint')}>
      <OutcomeGrid
        servingTeam={servingTeam}
        enabledOutcomes={enabledOutcomes}
        selectedOutcome={outcome}
        onSelect={draft.setOutcome}
      />
      <Chip
        role="radio"
        label={translate('volleyball.rally.replay')}
        selected={outcome === 'replay'}
        onPress={() => draft.setOutcome('replay')}
      />
    </Panel>
  );
}
