import type {InitialState} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from 'context/services';
import {createRuntime, type Runtime} from 'operations/runtime';
import type {Services} from 'services';

interface Launch {
  runtime: Runtime;
  initialState: InitialState;
}

async function launchApp(services: Services): Promise<Launch> {
  const repository = await services.storage.openRepository();
  const liveMatch = await repository.findLiveMatch();
  const liveRoutes = liveMatch
    ? [
        {name: 'season', params: {seasonId: liveMatch.seasonId}},
        {name: 'live', params: {matchId: liveMatch.id}},
      ]
    : [];
  return {
    runtime: createRuntime(repository, services),
    initialState: {routes: [{name: 'home'}, ...liveRoutes]},
  };
}

export function useStartupViewModel(): UseQueryResult<Launch> {
  const services = useServices();
  return useQuery({
    queryKey: ['launch'],
    queryFn: () => launchApp(services),
    staleTime: 'static',
  });
}
