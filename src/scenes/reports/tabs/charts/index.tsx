import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {joinDetails} from 'formatting/seasons';
import {formatSpotResult} from 'formatting/spots';
import {translate} from 'i18n';
import {ROTATIONS} from 'rules/rotation';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {SpotChart} from 'scenes/reports/tabs/parts/spot-chart';
import type {Report} from 'stats/report';
import {SPOT_RESULTS} from 'stats/spots';
import {useTokens} from 'theme';

import {useStyles} from './styles';
import {useChartsViewModel} from './useChartsViewModel';

const SKILLS = ['attack', 'serve'] as const;
const MODES = ['spots', 'heatMap'] as const;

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
          <ChipRow
            label={translate('reports.filters.mode')}
            options={MODES.map(value => ({
              value,
              label: translate(`reports.filters.modes.${value}`),
            }))}
            value={viewModel.mode}
            onSelect={viewModel.onSelectMode}
          />
          <ChipRow
            label={translate('reports.filters.player')}
            options={[
              {
                value: undefined,
                label: translate('reports.filters.allPlayers'),
              },
              ...viewModel.playerOptions,
            ]}
            value={filter.playerKey}
            wraps={isWide}
            onSelect={playerKey => onChangeFilter({playerKey})}
          />
          <ChipRow
            label={translate('reports.filters.rotation')}
            options={[
              {
                value: undefined,
                label: translate('reports.filters.allRotations'),
              },
              ...ROTATIONS.map(number => ({
                value: number,
                label: translate('reports.shortRowLabels.rotations', {number}),
              })),
            ]}
            value={filter.rotation}
            wraps={isWide}
            onSelect={rotation => onChangeFilter({rotation})}
          />
          <ChipRow
            label={translate('reports.filters.result')}
            options={[
              {
                value: undefined,
                label: translate('reports.filters.allResults'),
              },
              ...SPOT_RESULTS.map(value => ({
                value,
                label: formatSpotResult(filter.skill, value),
              })),
            ]}
            value={filter.result}
            wraps={isWide}
            onSelect={result => onChangeFilter({result})}
          />
        </View>
      </View>
    </Panel>
  );
}
