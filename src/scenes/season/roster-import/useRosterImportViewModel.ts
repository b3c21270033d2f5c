import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';

import {toggleValue} from 'components/ChoiceGroup';
import {useAndroidBackButton} from 'components/Dialog/useAndroidBackButton';
import {useStoredMutation} from 'context/queries';
import {useServices} from 'context/services';
import {describeSaveFailure, getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import {
  checkRows,
  listIncludedPlayers,
  type CheckedRow,
} from 'imports/roster/checkRows';
import {readRosterText, readSeasonPlayers} from 'imports/roster/readRoster';
import type {RosterReadResult, RosterRow} from 'imports/roster/types';
import {addPlayers, type PlayerDetails} from 'operations/roster';
import {readRosterFile} from 'operations/rosterImport';
import type {SceneNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';
import type {SeasonRoster} from 'stats/report';

export const ROSTER_SOURCES = ['paste', 'file', 'season'] as const;
type RosterSource = (typeof ROSTER_SOURCES)[number];

export interface RosterImportViewModel {
  source: RosterSource;
  pastedText: string;
  /** Null until a source has been read. */
  previewRows: CheckedRow[] | null;
  includedCount: number;
  isBusy: boolean;
  failureMessage: string | null;
  discardDialog: ReactElement | null;
  onSelectSource: (source: RosterSource) => void;
  onChangePastedText: (text: string) => void;
  onPreviewPastedText: () => void;
  onPickFile: () => void;
  onPickSeason: (seasonId: string) => void;
  onToggleRow: (rowNumber: number) => void;
  onSave: () => void;
  /** Closes the preview, or else the scene. */
  onBack: () => void;
}

export function useRosterImportViewModel({
  season,
  players,
}: SeasonRoster): RosterImportViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const {filePicker} = useServices();
  const [source, setSource] = useState<RosterSource>('paste');
  const [pastedText, setPastedText] = useState('');
  const [rows, setRows] = useState<RosterRow[] | null>(null);
  const [excludedRowNumbers, setExcludedRowNumbers] = useState<number[]>([]);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const discardGuard = useDiscardGuard(pastedText.trim() !== '');
  useAndroidBackButton(rows === null ? null : () => setRows(null));
  const previewRows = useMemo(
    () => rows && checkRows(rows, players, excludedRowNumbers),
    [rows, players, excludedRowNumbers],
  );
  const includedPlayers = listIncludedPlayers(previewRows ?? []);

  const fileMutation = useStoredMutation<void, RosterReadResult | null>(
    async () => {
      const file = await filePicker.pickFile();
      return file && readRosterFile(file);
    },
  );
  const seasonMutation = useStoredMutation(
    async ({repository}, seasonId: string) =>
      readSeasonPlayers(await repository.listPlayers(seasonId)),
  );
  const saveMutation = useStoredMutation((runtime, details: PlayerDetails[]) =>
    addPlayers(runtime, season.id, details),
  );

  /** `result` is null when the file picker was canceled. */
  const showReadResult = (result: RosterReadResult | null): void => {
    setFailureMessage(result && 'refusal' in result ? result.refusal : null);
    setRows(result && 'rows' in result ? result.rows : null);
    setExcludedRowNumbers([]);
  };
  const readCallbacks = {
    onSuccess: showReadResult,
    onError: (error: Error) =>
      setFailureMessage(
        translate('rosterImport.readFailed', {reason: getErrorMessage(error)}),
      ),
  };

  return {
    source,
    pastedText,
    previewRows,
    includedCount: includedPlayers.length,
    isBusy:
      fileMutation.isPending ||
      saveMutation.isPending ||
      saveMutation.isSuccess,
    failureMessage,
    discardDialog: discardGuard.dialog,
    onSelectSource: selectedSource => {
      setSource(selectedSource);
      setFailureMessage(null);
    },
    onChangePastedText: setPastedText,
    onPreviewPastedText: () => showReadResult(readRosterText(pastedText)),
    onPickFile: () => fileMutation.mutate(undefined, readCallbacks),
    onPickSeason: seasonId => seasonMutation.mutate(seasonId, readCallbacks),
    onToggleRow: rowNumber =>
      setExcludedRowNumbers(rowNumbers => toggleValue(rowNumbers, rowNumber)),
    onSave: () =>
      saveMutation.mutate(includedPlayers, {
        onSuccess: () => {
          discardGuard.allowLeaving();
          navigation.goBack();
        },
        onError: error => setFailureMessage(describeSaveFailure(error)),
      }),
    onBack: rows === null ? navigation.goBack : () => setRows(null),
  };
}
