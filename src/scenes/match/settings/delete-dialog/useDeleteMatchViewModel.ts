import {useNavigation} from '@react-navigation/native';

import {useStoredMutation} from 'context/queries';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import {deleteMatch} from 'operations/matches';
import type {RouteName, RouteParams, SceneNavigation} from 'scenes/routes';
import type {DiscardGuard} from 'scenes/shared/useDiscardGuard';

interface DeleteMatchViewModel {
  isDeleting: boolean;
  errorMessage: string | null;
  onConfirm: () => void;
}

function refersToMatch(
  params: RouteParams[RouteName] = {},
  matchId: string,
): boolean {
  return (
    ('matchId' in params && params.matchId === matchId) ||
    ('matchIds' in params && Boolean(params.matchIds?.includes(matchId)))
  );
}

export function useDeleteMatchViewModel(
  matchId: string,
  guard: DiscardGuard,
): DeleteMatchViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const {mutate, isPending, isSuccess, error} = useStoredMutation(deleteMatch);

  const closeMatchScenes = (): void => {
    const {routes} = navigation.getState();
    const firstMatchIndex = routes.findIndex(({params}) =>
      refersToMatch(params, matchId),
    );
    guard.allowLeaving();
    navigation.pop(routes.length - firstMatchIndex);
  };

  return {
    isDeleting: isPending || isSuccess,
    errorMessage:
      error &&
      translate('matchSetup.settings.deleteFailed', {
        reason: getErrorMessage(error),
      }),
    onConfirm: () => mutate(matchId, {onSuccess: closeMatchScenes}),
  };
}
