import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {Match} from 'types/match';
import type {Refusal} from 'types/refusal';
import {useMatchState, type OpenMatch} from 'context/match';
import {useStoredQuery} from 'context/queries';
import {useRuntime} from 'context/services';
import {planMatchUpdate, type MatchUpdatePlan} from 'operations/matchUpdate';
import {useActionSubmission} from 'scenes/match/form-screen/useActionSubmission';
import {describeFormErrors} from 'scenes/match/match-form/describeFormErrors';
import type {SceneNavigation} from 'scenes/routes';
import type {DiscardGuard} from 'scenes/shared/useDiscardGuard';
import {
  convertMatchToValues,
  matchSchema,
  type MatchDetails,
  type MatchFormValues,
} from 'validation/match';

import type {PlanOptions} from './effects-dialog';

interface MatchSettingsViewModel {
  match: Match;
  seasonMatches: readonly Match[] | undefined;
  form: UseFormReturn<MatchFormValues, unknown, MatchDetails>;
  errorMessage: string | null;
  refusal: Refusal | null;
  guard: DiscardGuard;
  /** Not null while a change that affects sets or match waits for confirmation. */
  pendingPlans: PlanOptions | null;
  isDeleteDialogOpen: boolean;
  onSave: () => void;
  onConfirmPlan: (plan: MatchUpdatePlan) => void;
  onBackUp: () => void;
  onDelete: () => void;
  onDismissDialog: () => void;
}

export function useMatchSettingsViewModel({
  recorder,
  season,
}: OpenMatch): MatchSettingsViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const runtime = useRuntime();
  const state = useMatchState(recorder);
  const {match} = state.log;
  const matchesQuery = useStoredQuery(
    ['seasonMatches', season.id],
    ({repository}) => repository.listMatches(season.id),
  );
  const form = useForm({
    resolver: zodResolver(matchSchema),
    defaultValues: convertMatchToValues(match),
  });
  const {isDirty, errors} = form.formState;
  const {guard, refusal, submitActions} = useActionSubmission(
    recorder,
    isDirty,
  );
  const [pendingPlans, setPendingPlans] = useState<PlanOptions | null>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const saveChanges = (changes: MatchDetails): void => {
    const createPlan = (includesFinishedSets: boolean): MatchUpdatePlan =>
      planMatchUpdate(state, {changes, includesFinishedSets}, runtime);
    const fromNow = createPlan(false);
    if (fromNow.effects.length === 0) {
      submitActions(...fromNow.actions);
    } else {
      setPendingPlans({fromNow, fromStart: createPlan(true)});
    }
  };

  return {
    match,
    seasonMatches: matchesQuery.data,
    form,
    errorMessage: describeFormErrors(errors),
    refusal,
    guard,
    pendingPlans,
    isDeleteDialogOpen,
    onSave: isDirty ? form.handleSubmit(saveChanges) : navigation.goBack,
    onConfirmPlan: plan => {
      setPendingPlans(null);
      submitActions(...plan.actions);
    },
    onBackUp: () =>
      navigation.navigate('backup', {seasonId: season.id, matchId: match.id}),
    onDelete: () => setIsDeleteDialogOpen(true),
    onDismissDialog: () => {
      setPendingPlans(null);
      setIsDeleteDialogOpen(false);
    },
  };
}
