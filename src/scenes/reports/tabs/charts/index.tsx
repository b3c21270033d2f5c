import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {SpotChart} from 'scenes/reports/tabs/parts/spot-chart';
import type {Report} from 'stats/report';
import {useTokens} from 'theme';

import {ChartFilters} from './ChartFilters';
import {useStyles} from './styles';
import {useChartsViewModel} from './useChartsViewModel';

const SKILLS = ['attack', 'serve'] as const;

export function ChartsTab({report}: {report: Report}): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const viewModel = useChartsViewModel(report);
  const {filter, onChangeFilter} = viewModel;
  const skillChoice = (
    <ChipRow
      label={translate('reports.filters.skill')}
      options={SKILLS.map(value => ({
        value,
        label: translate(`reports.filters.skills.${value}`),
      }))}
      value={filter.skill}
      onSelect={skill => onChangeFilter({skill})}
    />
  );
  return (
    <Panel
      title={viewModel.title}
      hint={joinDetails([
        viewModel.subject,
        translate('reports.court.viewpoints.us'),
      ])}>
      <View style={styles.layout}>
        <View style={styles.column}>
          {!isWide && skillChoice}
          <SpotChart report={report} filter={filter} mode={viewModel.mode} />
        </View>
        <View style={styles.column}>
          {isWide && skillChoice}
          {viewModel.hasSpots && <ChartFilters viewModel={viewModel} />}
        </View>
      </View>
    </Panel>
  );
}
