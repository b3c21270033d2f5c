import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {Player} from 'types/player';
import {useStoredMutation} from 'context/queries';
import {describeSaveFailure} from 'formatting/errors';
import {addPlayers, updatePlayer} from 'operations/roster';
import type {SceneNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';
import type {SeasonRoster} from 'stats/report';
import {createPlayerFormSchema, type PlayerFormValues} from 'validation/player';

import {usePlayerDeletion, type PlayerDeletion} from './usePlayerDeletion';

const NEW_PLAYER_VALUES: PlayerFormValues = {
  jersey: '',
  name: '',
  positions: [],
  active: true,
};

export interface PlayerEditViewModel {
  /** Undefined while adding players. */
  player: Player | undefined;
  form: UseFormReturn<PlayerFormValues>;
  lastAddedPlayer: PlayerFormValues | null;
  /** True when a player was just added and nothing has been typed since. */
  isEntryComplete: boolean;
  isSaving: boolean;
  failureMessage: string | null;
  deletion: PlayerDeletion;
  discardDialog: ReactElement | null;
  onSave: () => void;
  onSaveAndAddAnother: () => void;
  onBack: () => void;
}

function getFormValues({
  jersey,
  name,
  positions,
  active,
}: Player): PlayerFormValues {
  return {jersey, name, positions, active};
}

export function usePlayerEditViewModel(
  {season, players}: SeasonRoster,
  playerId: string | undefined,
): PlayerEditViewModel {
  const navigation = useNavigation<SceneNavigation>();
  // Held in state because a deleted player leaves `players` while the scene is still closing.
  const [player] = useState(() => players.find(({id}) => id === playerId));
  const [lastAddedPlayer, setLastAddedPlayer] =
    useState<PlayerFormValues | null>(null);
  const form = useForm<PlayerFormValues>({
    resolver: zodResolver(
      createPlayerFormSchema(players.filter(({id}) => id !== playerId)),
    ),
    defaultValues: player ? getFormValues(player) : NEW_PLAYER_VALUES,
  });
  const {isDirty} = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const saveMutation = useStoredMutation(
    async (runtime, values: PlayerFormValues) => {
      if (player) {
        await updatePlayer(runtime, player, values);
      } else {
        await addPlayers(runtime, season.id, [values]);
      }
    },
  );

  const closeScene = (): void => {
    discardGuard.allowLeaving();
    navigation.goBack();
  };
  const deletion = usePlayerDeletion(closeScene);
  const startNextPlayer = (addedPlayer: PlayerFormValues): void => {
    setLastAddedPlayer(addedPlayer);
    // Without keepFieldsRef, reset drops the input references that setFocus needs.
    form.reset(NEW_PLAYER_VALUES, {keepFieldsRef: true});
    form.setFocus('jersey');
  };
  const createSubmitHandler = (
    onSaved: (values: PlayerFormValues) => void,
  ): (() => void) =>
    form.handleSubmit(values => {
      // The return key can submit while the buttons are disabled.
      if (!saveMutation.isPending) {
        saveMutation.mutate(values, {onSuccess: () => onSaved(values)});
      }
    });

  return {
    player,
    form,
    lastAddedPlayer,
    isEntryComplete: lastAddedPlayer !== null && !isDirty,
    isSaving: saveMutation.isPending,
    failureMessage: saveMutation.error
      ? describeSaveFailure(saveMutation.error)
      : deletion.failureMessage,
    deletion,
    discardDialog: discardGuard.dialog,
    onSave: createSubmitHandler(closeScene),
    onSaveAndAddAnother: createSubmitHandler(startNextPlayer),
    onBack: navigation.goBack,
  };
}
