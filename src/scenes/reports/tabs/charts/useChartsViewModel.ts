import {useState} from 'react';

import type {ChoiceOption} from 'components/ChoiceGroup';
import {usePlayersById} from 'context/match';
import type {CourtChartMode} from 'formatting/courtChartSvg';
import {describeMetric, type MetricDescription} from 'formatting/metrics';
import {listPlayerCounts} from 'formatting/tables/playerTable';
import type {Report} from 'stats/report';
import {filterSpots, type SpotFilter} from 'stats/spots';

export interface ChartsViewModel extends MetricDescription {
  filter: SpotFilter;
  mode: CourtChartMode;
  hasSpots: boolean;
  /** The players who have a spot for the selected skill, and the selected player. */
  playerOptions: ChoiceOption<string>[];
  onChangeFilter: (changes: Partial<SpotFilter>) => void;
  onSelectMode: (mode: CourtChartMode) => void;
}

export function useChartsViewModel(report: Report): ChartsViewModel {
  const [filter, setFilter] = useState<SpotFilter>({
    team: 'us',
    skill: 'attack',
  });
  // A season's spots cover the court, so it opens on the heat map.
  const [mode, setMode] = useState<CourtChartMode>(
    report.scope === 'season' ? 'heatMap' : 'spots',
  );
  const playersById = usePlayersById(report.players);
  const skillSpots = filterSpots(report.totals.spots, {
    team: 'us',
    skill: filter.skill,
  });
  const playerKeys = new Set(skillSpots.map(({playerKey}) => playerKey));
  return {
    ...describeMetric({source: 'spots', filter}, playersById),
    filter,
    mode,
    hasSpots: skillSpots.length > 0,
    playerOptions: listPlayerCounts(report, 'players')
      .filter(({key}) => playerKeys.has(key) || key === filter.playerKey)
      .map(({key, label}) => ({value: key, label})),
    onChangeFilter: changes => setFilter({...filter, ...changes}),
    onSelectMode: setMode,
  };
}
