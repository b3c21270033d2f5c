import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {Season} from 'types/season';
import {useStoredMutation, useStoredQuery} from 'context/queries';
import {useServices} from 'context/services';
import {describeSaveFailure, getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import {
  createSeason,
  deleteSeason,
  type SeasonDetails,
} from 'operations/seasons';
import type {SeasonListItem} from 'repositories';
import type {SceneNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';
import {seasonFormSchema, type SeasonFormValues} from 'validation/season';

interface SeasonEditViewModel {
  form: UseFormReturn<SeasonFormValues, unknown, SeasonDetails>;
  /** Stays true while the scene closes, so that a second tap cannot create a second season. */
  isSaveDisabled: boolean;
  failureMessage: string | null;
  isDeleteDialogOpen: boolean;
  discardDialog: ReactElement | null;
  onSave: () => void;
  onRequestDelete: () => void;
  onCancelDelete: () => void;
  onConfirmDelete: (seasonId: string) => void;
  onBack: () => void;
}

export function useEditedSeasonQuery(
  seasonId: string,
): UseQueryResult<SeasonListItem> {
  return useStoredQuery(['editedSeason', seasonId], async ({repository}) => ({
    ...(await repository.loadSeason(seasonId)),
    matchCount: (await repository.listMatches(seasonId)).length,
  }));
}

/** Edits `season`, or creates a season when it is undefined. */
export function useSeasonEditViewModel(
  season: Season | undefined,
): SeasonEditViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const {clock} = useServices();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(seasonFormSchema),
    defaultValues: {
      name: season?.name ?? '',
      teamName: season?.teamName ?? '',
      year: String(season?.year ?? new Date(clock.getTime()).getFullYear()),
      rulePresetId: season?.rulePresetId ?? 'standard',
    },
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useStoredMutation(
    async (runtime, details: SeasonDetails) => {
      if (season === undefined) {
        return (await createSeason(runtime, details)).id;
      }
      await runtime.repository.saveSeason({...season, ...details});
      return season.id;
    },
  );
  const deleteMutation = useStoredMutation(deleteSeason);

  const openSavedSeason = (seasonId: string): void => {
    discardGuard.allowLeaving();
    if (season) {
      navigation.goBack();
    } else {
      navigation.replace('season', {seasonId});
    }
  };

  return {
    form,
    isSaveDisabled: saveMutation.isPending || saveMutation.isSuccess,
    failureMessage,
    isDeleteDialogOpen,
    discardDialog: discardGuard.dialog,
    onSave: form.handleSubmit(details =>
      saveMutation.mutate(details, {
        onSuccess: openSavedSeason,
        onError: error => setFailureMessage(describeSaveFailure(error)),
      }),
    ),
    onRequestDelete: () => setIsDeleteDialogOpen(true),
    onCancelDelete: () => setIsDeleteDialogOpen(false),
    onConfirmDelete: seasonId => {
      setIsDeleteDialogOpen(false);
      deleteMutation.mutate(seasonId, {
        onSuccess: () => {
          discardGuard.allowLeaving();
          navigation.popToTop();
        },
        onError: error =>
          setFailureMessage(
            translate('season.deletion.failed', {
              reason: getErrorMessage(error),
            }),
          ),
      });
    },
    onBack: navigation.goBack,
  };
}
