import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

import {useStoredQuery} from 'context/queries';
import type {RestoreResult} from 'operations/backup/applyRestore';
import type {RestorePreview} from 'operations/backup/previewRestore';
import type {SceneProps} from 'scenes/routes';

import {loadBackupTargets, type BackupTarget} from './backupTargets';

interface BackupViewModel {
  targetsQuery: UseQueryResult<BackupTarget[]>;
  preview: RestorePreview | null;
  restoreResult: RestoreResult | null;
  onPreview: (preview: RestorePreview) => void;
  onCancelPreview: () => void;
  onRestored: (result: RestoreResult) => void;
  onDismissResult: () => void;
  onOpenSeason: (seasonId: string) => void;
}

export function useBackupViewModel({
  navigation,
  route: {params},
}: SceneProps<'backup'>): BackupViewModel {
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [restoreResult, setRestoreResult] = useState<RestoreResult | null>(
    null,
  );
  return {
    targetsQuery: useStoredQuery(['backupTargets', params], runtime =>
      loadBackupTargets(runtime, params),
    ),
    preview,
    restoreResult,
    onPreview: setPreview,
    onCancelPreview: () => setPreview(null),
    onRestored(result) {
      setPreview(null);
      setRestoreResult(result);
    },
    onDismissResult: () => setRestoreResult(null),
    // The scenes below can belong to another season.
    onOpenSeason: seasonId =>
      navigation.reset({
        routes: [{name: 'home'}, {name: 'season', params: {seasonId}}],
      }),
  };
}
