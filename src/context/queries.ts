import {useIsFocused} from '@react-navigation/native';
import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryFunctionContext,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {loadSeasonRoster} from 'operations/roster';
import type {Runtime} from 'operations/runtime';
import type {SeasonRoster} from 'stats/report';

import {useRuntime} from './services';

export function createQueryClient(): QueryClient {
  // The database is local: connectivity is irrelevant, and a failed read is shown at once.
  // With gcTime 0 a result lives only as long as a scene shows it, so no scene opens on stale data.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: 0,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Reads after the pending writes, and again whenever the scene regains focus. */
export function useStoredQuery<Data>(
  queryKey: QueryKey,
  read: (runtime: Runtime, context: QueryFunctionContext) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'structuralSharing'>,
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({
    ...options,
    queryKey,
    enabled: useIsFocused(),
    queryFn: async context => {
      await runtime.writeQueue.flush();
      return read(runtime, context);
    },
  });
}

/** A write that the user waits for, such as a form's Save. It refreshes the focused scene's queries. */
export function useStoredMutation<Input, Output>(
  write: (runtime: Runtime, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(runtime, input),
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}

export function useSeasonRosterQuery(
  seasonId: string,
): UseQueryResult<SeasonRoster> {
  return useStoredQuery(['seasonRoster', seasonId], runtime =>
    loadSeasonRoster(runtime, seasonId),
  );
}
