import {useNavigation} from '@react-navigation/native';

import {useStoredQuery} from 'context/queries';
import type {SceneNavigation} from 'scenes/routes';

interface BackupReminderViewModel {
  matchCount: number;
  onOpenBackup: () => void;
}

export function useBackupReminderViewModel(): BackupReminderViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const {data: matches} = useStoredQuery(
    ['matchesWithoutBackup'],
    ({repository}) => repository.listMatchesWithoutBackup(),
  );
  return {
    matchCount: matches?.length ?? 0,
    onOpenBackup: () => navigation.navigate('backup', {}),
  };
}
