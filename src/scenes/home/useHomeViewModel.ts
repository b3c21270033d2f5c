import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';

import {useSeasonListQuery} from 'context/seasons';
import type {SeasonListItem} from 'repositories';
import type {SceneNavigation} from 'scenes/routes';

interface HomeViewModel {
  seasonsQuery: UseQueryResult<SeasonListItem[]>;
  onOpenSeason: (seasonId: string) => void;
  onCreateSeason: () => void;
  onOpenPractice: () => void;
  onOpenBackup: () => void;
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useNavigation<SceneNavigation>();
  return {
    seasonsQuery: useSeasonListQuery(),
    onOpenSeason: seasonId => navigation.navigate('season', {seasonId}),
    onCreateSeason: () => navigation.navigate('seasonEdit', {}),
    onOpenPractice: () => navigation.navigate('practice'),
    onOpenBackup: () => navigation.navigate('backup', {}),
  };
}
