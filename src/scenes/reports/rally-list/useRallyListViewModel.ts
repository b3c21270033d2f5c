import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Player, PlayersById} from 'types/player';
import {usePlayersById} from 'context/match';
import {useStoredQuery} from 'context/queries';
import {formatMatchDate} from 'formatting/dates';
import {describeMetric} from 'formatting/metrics';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {
  loadMetricRallies,
  type MatchRally,
  type MetricRallyRequest,
} from 'operations/metricRallies';
import type {SceneNavigation} from 'scenes/routes';
import type {AnalyzedRally} from 'stats/analyzeMatch';

interface RallyListViewModel {
  title: string;
  subtitle: string;
  ralliesQuery: UseQueryResult<MatchRally[]>;
  playersById: PlayersById;
  describeLocation: (matchRally: MatchRally) => string;
  onEditRally: (rally: AnalyzedRally) => void;
  onBack: () => void;
}

export function useRallyListViewModel(
  request: MetricRallyRequest,
  players: readonly Player[],
): RallyListViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const playersById = usePlayersById(players);
  const ralliesQuery = useStoredQuery(
    ['metricRallies', request],
    runtime => loadMetricRallies(runtime, request),
    // Structural sharing would walk every touch of every rally on each refetch.
    {structuralSharing: false},
  );
  const {title, subject} = describeMetric(request.metric, playersById);
  const rallyCount = ralliesQuery.data
    ? translate('reports.rallyCount', {count: ralliesQuery.data.length})
    : '';
  return {
    title,
    subtitle: joinDetails([subject, rallyCount]),
    ralliesQuery,
    playersById,
    describeLocation: ({match, rally}) =>
      joinDetails([
        match.opponent,
        request.matchIds.length > 1 ? formatMatchDate(match.date) : '',
        translate('volleyball.setNumber', {number: rally.set.index + 1}),
      ]),
    onEditRally: useCallback(
      ({set, entry}) =>
        navigation.navigate('rallyEdit', {
          matchId: set.matchId,
          rallyId: entry.event.id,
        }),
      [navigation],
    ),
    onBack: navigation.goBack,
  };
}
