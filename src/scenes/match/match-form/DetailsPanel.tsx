import type {ReactElement} from 'react';

import {VENUES} from 'types/match';
import {Panel} from 'components/Panel';
import {translate} from 'i18n';

import {ChoiceField, ToggleField} from './fields';
import {NameField, type SuggestionProps} from './NameField';

const VENUE_OPTIONS = VENUES.map(value => ({
  value,
  label: translate(`matchSetup.details.venues.${value}`),
}));

export function DetailsPanel({earlierMatches}: SuggestionProps): ReactElement {
  return (
    <Panel title={translate('matchSetup.details.title')}>
      <ToggleField
        name="endingsOnly"
        label={translate('matchSetup.details.endingsOnly')}
        hint={translate('matchSetup.details.endingsOnlyHint')}
      />
      <ChoiceField
        name="venue"
        label={translate('matchSetup.details.venue')}
        options={VENUE_OPTIONS}
      />
      <NameField name="tournament" earlierMatches={earlierMatches} />
      <ToggleField
        name="scrimmage"
        label={translate('matchSetup.details.scrimmage')}
        hint={translate('matchSetup.details.scrimmageHint')}
      />
    </Panel>
  );
}
