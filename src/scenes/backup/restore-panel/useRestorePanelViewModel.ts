import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useRuntime, useServices} from 'context/services';
import {
  previewRestore,
  type RestorePreview,
} from 'operations/backup/previewRestore';
import type {Progress} from 'operations/timeSlices';

interface RestorePanelViewModel {
  /** Null until the user has picked a file. */
  fileName: string | null;
  isChecking: boolean;
  isDisabled: boolean;
  progress: Progress | null;
  error: Error | null;
  onChooseFile: () => void;
}

export function useRestorePanelViewModel(
  onPreview: (preview: RestorePreview) => void,
): RestorePanelViewModel {
  const runtime = useRuntime();
  const {filePicker} = useServices();
  const [fileName, setFileName] = useState<string | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const {mutate, isPending, error} = useMutation({
    async mutationFn() {
      setFileName(null);
      setProgress(null);
      const file = await filePicker.pickFile();
      if (file !== null) {
        setFileName(file.fileName);
        onPreview(await previewRestore(runtime, file, setProgress));
      }
    },
  });
  return {
    fileName,
    isChecking: isPending && fileName !== null,
    isDisabled: useIsMutating() > 0,
    progress,
    error,
    onChooseFile: () => mutate(),
  };
}
