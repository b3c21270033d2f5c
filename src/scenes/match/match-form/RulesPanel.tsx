import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {REENTRY_RULES, RULE_PRESET_IDS, type RulePresetId} from 'types/match';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {translate} from 'i18n';
import {RULE_PRESETS} from 'rules/presets';
import {FieldRow} from 'scenes/match/form-screen/FieldRow';
import {
  areRulesEdited,
  convertRulesToValues,
  type MatchFormValues,
} from 'validation/match';

import {ChoiceField, NumberField, ToggleField} from './fields';

const PRESET_OPTIONS = RULE_PRESET_IDS.map(value => ({
  value,
  label: translate(`volleyball.presets.${value}`),
}));
const REENTRY_OPTIONS = REENTRY_RULES.map(value => ({
  value,
  label: translate(`matchSetup.rules.reentryRules.${value}`),
}));
const LIBERO_LIMIT_OPTIONS = [0, 1, 2].map(value => ({
  value,
  label: String(value),
}));

export function RulesPanel(): ReactElement {
  const {control, setValue} = useFormContext<MatchFormValues>();
  const rules = useWatch({control, name: 'rules'});
  const editedHint = translate('matchSetup.rules.editedHint', {
    preset: translate(`volleyball.presets.${rules.presetId}`),
  });
  const applyPreset = (presetId: RulePresetId): void =>
    setValue('rules', convertRulesToValues(RULE_PRESETS[presetId]), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <Panel title={translate('matchSetup.rules.title')}>
      <ChoiceGroup
        label={translate('matchSetup.rules.preset')}
        hint={areRulesEdited(rules) ? editedHint : undefined}
        options={PRESET_OPTIONS}
        value={rules.presetId}
        onSelect={applyPreset}
      />
      <FieldRow>
        <NumberField
          name="rules.substitutionLimit"
          label={translate('matchSetup.rules.substitutionLimit')}
        />
        <NumberField
          name="rules.timeoutLimit"
          label={translate('matchSetup.rules.timeoutLimit')}
        />
      </FieldRow>
      <ChoiceField
        name="rules.reentry"
        label={translate('matchSetup.rules.reentry')}
        hint={translate(`matchSetup.rules.reentryHints.${rules.reentry}`)}
        options={REENTRY_OPTIONS}
      />
      <ToggleField
        name="rules.liberoServes"
        label={translate('matchSetup.rules.liberoServes')}
        hint={translate('matchSetup.rules.liberoServesHint')}
      />
      <ChoiceField
        name="rules.liberoLimit"
        label={translate('matchSetup.rules.liberoLimit')}
        options={LIBERO_LIMIT_OPTIONS}
      />
    </Panel>
  );
}
