import type {ReactElement} from 'react';

import {formatSpotResult} from 'formatting/spots';
import {translate} from 'i18n';
import {ROTATIONS} from 'rules/rotation';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {SPOT_RESULTS} from 'stats/spots';
import {useTokens} from 'theme';

import type {ChartsViewModel} from './useChartsViewModel';

const MODES = ['spots', 'heatMap'] as const;

export function ChartFilters({
  viewModel,
}: {
  viewModel: ChartsViewModel;
}): ReactElement {
  const {isWide} = useTokens();
  const {filter, onChangeFilter} = viewModel;
  return (
    <>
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
    </>
  );
}
