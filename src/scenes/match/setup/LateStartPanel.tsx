import {Fragment, type ReactElement} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';

import {TEAMS} from 'types/rally';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {translate} from 'i18n';
import {FieldRow} from 'scenes/match/form-screen/FieldRow';
import {TEAM_OPTIONS} from 'scenes/match/lineup-editor/teamOptions';
import {ChoiceField, NumberField} from 'scenes/match/match-form/fields';
import type {MatchSetupValues} from 'validation/matchSetup';

export function LateStartPanel(): ReactElement {
  const {control, getValues, clearErrors} = useFormContext<MatchSetupValues>();
  const {fields: skippedSets, replace} = useFieldArray({
    control,
    name: 'lateStart.skippedSets',
  });
  const [bestOf, fixedSetCount] = useWatch({
    control,
    name: ['bestOf', 'format.fixedSetCount'],
  });
  // The chosen set stays listed when the format is shortened afterwards.
  const setCount = Math.max(fixedSetCount ?? bestOf, skippedSets.length + 1);
  const setOptions = Array.from({length: setCount}, (_item, setIndex) => ({
    value: setIndex,
    label: translate('volleyball.setNumber', {number: setIndex + 1}),
  }));

  const selectFirstSet = (firstSetIndex: number): void => {
    const enteredSets = getValues('lateStart.skippedSets');
    clearErrors('lateStart');
    replace(
      Array.from(
        {length: firstSetIndex},
        (_item, setIndex) =>
          enteredSets[setIndex] ?? {winner: null, score: {us: '', them: ''}},
      ),
    );
  };

  return (
    <Panel
      title={translate('matchSetup.lateStart.title')}
      hint={translate('matchSetup.lateStart.hint')}>
      <ChoiceGroup
        label={translate('matchSetup.lateStart.firstSet')}
        options={setOptions}
        value={skippedSets.length}
        onSelect={selectFirstSet}
      />
      <FieldRow>
        {TEAMS.map(team => (
          <NumberField
            key={team}
            name={`lateStart.score.${team}`}
            label={translate(`matchSetup.lateStart.score.${team}`)}
            placeholder={translate('matchSetup.lateStart.scorePlaceholder')}
          />
        ))}
      </FieldRow>
      {skippedSets.map(({id}, setIndex) => (
        <Fragment key={id}>
          <ChoiceField
            name={`lateStart.skippedSets.${setIndex}.winner`}
            label={translate('matchSetup.lateStart.winner', {
              number: setIndex + 1,
            })}
            options={TEAM_OPTIONS}
          />
          <FieldRow>
            {TEAMS.map(team => (
              <NumberField
                key={team}
                name={`lateStart.skippedSets.${setIndex}.score.${team}`}
                label={translate(`matchSetup.lateStart.skippedScore.${team}`, {
                  number: setIndex + 1,
                })}
                placeholder={translate(
                  'matchSetup.lateStart.skippedScorePlaceholder',
                )}
              />
            ))}
          </FieldRow>
        </Fragment>
      ))}
    </Panel>
  );
}
