import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {Disclosure} from 'components/Disclosure';
import {translate} from 'i18n';
import {DetailsPanel} from 'scenes/match/match-form/DetailsPanel';
import {FormatPanel} from 'scenes/match/match-form/FormatPanel';
import type {SuggestionProps} from 'scenes/match/match-form/NameField';
import {RulesPanel} from 'scenes/match/match-form/RulesPanel';
import type {MatchSetupValues} from 'validation/matchSetup';

import {LateStartPanel} from './LateStartPanel';
import {summarizeOptions} from './summarizeOptions';

interface MoreOptionsProps extends SuggestionProps {
  expanded: boolean;
  onToggle: () => void;
}

export function MoreOptions({
  earlierMatches,
  ...disclosureProps
}: MoreOptionsProps): ReactElement {
  const {control} = useFormContext<MatchSetupValues>();
  const summary = useWatch({control, compute: summarizeOptions});
  return (
    <Disclosure
      {...disclosureProps}
      title={translate('matchSetup.moreOptions')}
      summary={summary}>
      <FormatPanel />
      <LateStartPanel />
      <DetailsPanel earlierMatches={earlierMatches} />
      <RulesPanel />
    </Disclosure>
  );
}
