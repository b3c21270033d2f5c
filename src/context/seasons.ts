import type {UseQueryResult} from '@tanstack/react-query';

import type {SeasonListItem} from 'repositories';

import {useStoredQuery} from './queries';

export function useSeasonListQuery(): UseQueryResult<SeasonListItem[]> {
  return useStoredQuery(['seasonList'], ({repository}) =>
    repository.listSeasons(),
  );
}
