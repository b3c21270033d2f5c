import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';

import type {Player} from 'types/player';
import {useStoredMutation} from 'context/queries';
import {describeSaveFailure} from 'formatting/errors';
import {addPlayers, updatePlayer} from 'operations/roster';
import type {SeasonRoster} from 'stats/report';
import {
  createPlayerSchema,
  isValidJersey,
  type PlayerValues,
} from 'validation/player';

export interface NewPlayerViewModel {
  form: UseFormReturn<PlayerValues>;
  /** The inactive owner of the typed number, whom submitting makes active instead of adding a player. */
  inactivePlayer: Player | undefined;
  isSaving: boolean;
  failureMessage: string | null;
  onSubmit: () => void;
}

export function useNewPlayerViewModel(
  {season, players}: SeasonRoster,
  onAdded: (playerId: string) => void,
): NewPlayerViewModel {
  const form = useForm<PlayerValues>({
    resolver: zodResolver(
      createPlayerSchema(players.filter(({active}) => active)),
    ),
    defaultValues: {jersey: '', name: '', positions: []},
  });
  const jersey = useWatch({control: form.control, name: 'jersey'}).trim();
  const inactivePlayer = isValidJersey(jersey)
    ? players.find(({active, number}) => !active && number === Number(jersey))
    : undefined;
  const saveMutation = useStoredMutation(
    async (runtime, values: PlayerValues) => {
      if (inactivePlayer) {
        await updatePlayer(runtime, inactivePlayer, {
          ...inactivePlayer,
          active: true,
        });
        return inactivePlayer;
      }
      const [addedPlayer] = await addPlayers(runtime, season.id, [values]);
      return addedPlayer;
    },
  );
  const finishEntry = (player: Player | undefined): void => {
    form.reset();
    if (player) {
      onAdded(player.id);
    }
  };

  return {
    form,
    inactivePlayer,
    isSaving: saveMutation.isPending,
    failureMessage:
      saveMutation.error && describeSaveFailure(saveMutation.error),
    onSubmit: form.handleSubmit(values =>
      saveMutation.mutate(values, {onSuccess: finishEntry}),
    ),
  };
}
