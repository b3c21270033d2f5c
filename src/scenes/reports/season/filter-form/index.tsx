import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from 'components/Button';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {useAndroidBackButton} from 'components/Dialog/useAndroidBackButton';
import {Field} from 'components/Field';
import {Panel} from 'components/Panel';
import {useServices} from 'context/services';
import {translate} from 'i18n';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import type {SeasonFilter} from 'stats/seasonFilter';

import {useStyles} from './styles';
import {useFilterFormViewModel} from './useFilterFormViewModel';

interface FilterFormProps {
  matches: readonly AnalyzedMatch[];
  initialFilter: SeasonFilter;
  onApply: (filter: SeasonFilter) => void;
  onCancel: () => void;
}

const DATE_FIELDS = ['startDate', 'endDate'] as const;

export function FilterForm({
  matches,
  initialFilter,
  onApply,
  onCancel,
}: FilterFormProps): ReactElement {
  const styles = useStyles();
  const {DatePicker} = useServices();
  const viewModel = useFilterFormViewModel(matches, initialFilter);
  const {filter, matchCount, onChange} = viewModel;
  useAndroidBackButton(onCancel);
  return (
    <View style={styles.form}>
      <ScrollView style={styles.fields}>
        <Panel>
          <View style={styles.dates}>
            {DATE_FIELDS.map(field => (
              <View key={field} style={styles.date}>
                <Field
                  label={translate(`seasonReport.filter.${field}`)}
                  error={field === 'endDate' ? viewModel.dateError : undefined}>
                  <DatePicker
                    accessibilityLabel={translate(
                      `seasonReport.filter.${field}`,
                    )}
                    value={viewModel[field]}
                    onChange={date => onChange({[field]: date || null})}
                  />
                </Field>
              </View>
            ))}
          </View>
          <ChoiceGroup
            label={translate('seasonReport.filter.scrimmage')}
            options={viewModel.scrimmageOptions}
            value={filter.scrimmage}
            onSelect={scrimmage => onChange({scrimmage})}
          />
          {viewModel.tournamentOptions.length > 0 && (
            <ChoiceGroup
              label={translate('seasonReport.filter.tournament')}
              options={viewModel.tournamentOptions}
              value={filter.tournament}
              onSelect={tournament => onChange({tournament})}
            />
          )}
          <ChoiceGroup
            label={translate('seasonReport.filter.opponent')}
            options={viewModel.opponentOptions}
            value={filter.opponent}
            onSelect={opponent => onChange({opponent})}
          />
        </Panel>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          tone="outline"
          label={translate('common.cancel')}
          onPress={onCancel}
        />
        <Button
          tone="accent"
          label={
            matchCount === 0
              ? translate('seasonReport.filter.noneFit')
              : translate('seasonReport.filter.apply', {count: matchCount})
          }
          disabled={matchCount === 0}
          onPress={() => onApply(filter)}
          style={styles.applyButton}
        />
      </View>
    </View>
  );
}
