import {useIsMutating} from '@tanstack/react-query';
import {useState} from 'react';

import {useStoredMutation} from 'context/queries';
import {useServices} from 'context/services';
import type {BackupScope} from 'operations/backup/createBackup';
import {
  confirmBackup,
  shareBackup,
  type SharedBackup,
} from 'operations/backup/shareBackup';
import type {Progress} from 'operations/timeSlices';

interface TargetViewModel {
  isBackingUp: boolean;
  /** Only one share sheet or file picker can be open at a time. */
  isDisabled: boolean;
  progress: Progress | null;
  result: SharedBackup | undefined;
  error: Error | null;
  onBackUp: () => void;
  onConfirmSaved: (backup: SharedBackup) => void;
}

export function useTargetViewModel(scope: BackupScope): TargetViewModel {
  const services = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const backup = useStoredMutation<void, SharedBackup>(runtime =>
    shareBackup(runtime, services, scope, setProgress),
  );
  const confirmation = useStoredMutation(confirmBackup);
  return {
    isBackingUp: backup.isPending,
    isDisabled: useIsMutating() > 0,
    progress,
    result:
      backup.data && confirmation.isSuccess
        ? {...backup.data, status: 'shared'}
        : backup.data,
    error: backup.error ?? confirmation.error,
    onBackUp() {
      setProgress(null);
      confirmation.reset();
      backup.mutate();
    },
    onConfirmSaved: ({matches}) => confirmation.mutate(matches),
  };
}
