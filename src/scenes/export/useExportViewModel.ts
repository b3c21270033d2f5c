import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useRuntime, useServices} from 'context/services';
import {
  sendExport,
  type ExportChoiceId,
  type SendResult,
} from 'operations/sending/sendExport';
import {
  saveExportSettings,
  type ExportSettings,
} from 'operations/sending/settings';
import type {Report} from 'stats/report';

export interface ExportViewModel {
  settings: ExportSettings;
  settingsError: Error | null;
  /** The choice that `isSending`, `result` and `error` describe. */
  lastChoiceId: ExportChoiceId | undefined;
  isSending: boolean;
  result: SendResult | undefined;
  error: Error | null;
  onChoose: (choiceId: ExportChoiceId) => void;
  onChangeSettings: (changes: Partial<ExportSettings>) => void;
}

export function useExportViewModel(
  report: Report,
  storedSettings: ExportSettings,
): ExportViewModel {
  const services = useServices();
  const runtime = useRuntime();
  const [settings, setSettings] = useState(storedSettings);
  const saving = useMutation({
    mutationFn: (newSettings: ExportSettings) =>
      saveExportSettings(runtime, newSettings),
  });
  const sending = useMutation({
    mutationFn: (choiceId: ExportChoiceId) =>
      sendExport(services, choiceId, report, settings),
  });
  return {
    settings,
    settingsError: saving.error,
    lastChoiceId: sending.variables,
    isSending: sending.isPending,
    result: sending.data,
    error: sending.error,
    onChoose: sending.mutate,
    onChangeSettings(changes) {
      const newSettings = {...settings, ...changes};
      setSettings(newSettings);
      saving.mutate(newSettings);
    },
  };
}
