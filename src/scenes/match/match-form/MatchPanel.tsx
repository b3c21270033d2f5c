import type {ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {ChoiceGroup} from 'components/ChoiceGroup';
import {Field} from 'components/Field';
import {Panel} from 'components/Panel';
import {useServices} from 'context/services';
import {translate} from 'i18n';
import {hasDecidingSet} from 'rules/scoring';
import type {MatchFormValues} from 'validation/match';

import {NumberField, ToggleField} from './fields';
import {NameField, type SuggestionProps} from './NameField';
import {useStyles} from './styles';

const BEST_OF_OPTIONS = [3, 5].map(count => ({
  value: count,
  label: translate('matchSetup.match.bestOf', {count}),
}));

function DateField(): ReactElement {
  const {DatePicker} = useServices();
  const {field, fieldState} = useController<MatchFormValues, 'date'>({
    name: 'date',
  });
  const label = translate('matchSetup.match.date');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <DatePicker
        accessibilityLabel={label}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** A fixed number of sets overrides the best-of count, so choosing a count turns it off. */
function BestOfField(): ReactElement {
  const {control, setValue} = useFormContext<MatchFormValues>();
  const {field} = useController({control, name: 'bestOf'});
  const fixedSetCount = useWatch({control, name: 'format.fixedSetCount'});
  const isFixed = fixedSetCount !== null;
  return (
    <ChoiceGroup
      label={translate('matchSetup.match.sets')}
      hint={
        isFixed
          ? translate('matchSetup.match.fixedSets', {count: fixedSetCount})
          : undefined
      }
      options={BEST_OF_OPTIONS}
      value={isFixed ? undefined : field.value}
      onSelect={bestOf => {
        setValue('format.fixedSetCount', null, {shouldDirty: true});
        field.onChange(bestOf);
      }}
    />
  );
}

export function MatchPanel({earlierMatches}: SuggestionProps): ReactElement {
  const styles = useStyles();
  const {control} = useFormContext<MatchFormValues>();
  const [decidingTarget, fixedSetCount, bestOf] = useWatch({
    control,
    name: ['format.decidingSet.target', 'format.fixedSetCount', 'bestOf'],
  });
  return (
    <Panel title={translate('matchSetup.match.title')}>
      <NameField name="opponent" earlierMatches={earlierMatches} />
      <DateField />
      <View style={styles.setsRow}>
        <BestOfField />
        <View style={styles.target}>
          <NumberField
            name="format.regularSet.target"
            label={translate('matchSetup.match.target')}
            hint={
              hasDecidingSet(fixedSetCount ?? bestOf)
                ? translate('matchSetup.match.decidingTargetHint', {
                    target: decidingTarget,
                  })
                : undefined
            }
          />
        </View>
      </View>
      <ToggleField
        name="switchSides"
        label={translate('matchSetup.match.switchSides')}
        hint={translate('matchSetup.match.switchSidesHint')}
      />
      <ToggleField
        name="videoEnabled"
        label={translate('matchSetup.match.video')}
        hint={translate('matchSetup.match.videoHint')}
      />
    </Panel>
  );
}
