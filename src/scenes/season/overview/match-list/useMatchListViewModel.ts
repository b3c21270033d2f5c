import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {MatchSummary} from 'types/match';
import {useStoredQuery} from 'context/queries';
import type {MatchListItem} from 'repositories';
import type {SceneNavigation} from 'scenes/routes';

const ROUTES_BY_STATUS = {
  setup: 'lineup',
  live: 'live',
  final: 'reports',
} as const;

interface MatchListViewModel {
  matchesQuery: UseQueryResult<MatchListItem[]>;
  onOpenMatch: (match: MatchSummary) => void;
  onOpenSettings: (match: MatchSummary) => void;
}

/** The handlers are stable, so that memoized cards render again only when their match changes. */
export function useMatchListViewModel(seasonId: string): MatchListViewModel {
  const navigation = useNavigation<SceneNavigation>();
  return {
    matchesQuery: useStoredQuery(['matchList', seasonId], ({repository}) =>
      repository.listMatches(seasonId),
    ),
    onOpenMatch: useCallback(
      ({id, status}) =>
        navigation.navigate(ROUTES_BY_STATUS[status], {matchId: id}),
      [navigation],
    ),
    onOpenSettings: useCallback(
      ({id}) => navigation.navigate('matchSettings', {matchId: id}),
      [navigation],
    ),
  };
}
