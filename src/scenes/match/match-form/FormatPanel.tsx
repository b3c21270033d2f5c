import type {ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {translate} from 'i18n';
import {FieldRow} from 'scenes/match/form-screen/FieldRow';

import {ChoiceField, NumberField} from './fields';

const FIXED_SET_COUNT_OPTIONS = [
  {value: null, label: translate('matchSetup.format.notFixed')},
  ...[1, 2, 3, 4, 5].map(value => ({value, label: String(value)})),
];

export function FormatPanel(): ReactElement {
  const none = translate('matchSetup.format.none');
  return (
    <Panel title={translate('matchSetup.format.title')}>
      <ChoiceField
        name="format.fixedSetCount"
        label={translate('matchSetup.format.fixedSetCount')}
        hint={translate('matchSetup.format.fixedSetCountHint')}
        options={FIXED_SET_COUNT_OPTIONS}
      />
      <FieldRow>
        <NumberField
          name="format.regularSet.cap"
          label={translate('matchSetup.format.cap')}
          hint={translate('matchSetup.format.capHint')}
          placeholder={none}
        />
        <NumberField
          name="format.regularSet.startingScore"
          label={translate('matchSetup.format.startingScore')}
          hint={translate('matchSetup.format.startingScoreHint')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          name="format.decidingSet.target"
          label={translate('matchSetup.format.decidingTarget')}
        />
        <NumberField
          name="rules.sideChangeScore"
          label={translate('matchSetup.format.sideChangeScore')}
          hint={translate('matchSetup.format.sideChangeHint')}
          placeholder={none}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          name="format.decidingSet.cap"
          label={translate('matchSetup.format.decidingCap')}
          placeholder={none}
        />
        <NumberField
          name="format.decidingSet.startingScore"
          label={translate('matchSetup.format.decidingStartingScore')}
        />
      </FieldRow>
    </Panel>
  );
}
