import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {
  useForm,
  useWatch,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';

import {useStoredMutation} from 'context/queries';
import {describeRefusal, describeSaveFailure} from 'formatting/errors';
import {translate} from 'i18n';
import {setUpMatch, type MatchProposal} from 'operations/matchSetup';
import {
  useLineupEditor,
  type LineupEditor,
} from 'scenes/match/lineup-editor/useLineupEditor';
import {describeFormErrors} from 'scenes/match/match-form/describeFormErrors';
import type {SceneNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';
import {convertMatchToValues} from 'validation/match';
import {
  matchSetupSchema,
  type MatchSetupDetails,
  type MatchSetupValues,
} from 'validation/matchSetup';

interface MatchSetupViewModel {
  form: UseFormReturn<MatchSetupValues, unknown, MatchSetupDetails>;
  editor: LineupEditor;
  lineupSummary: string;
  isMidSet: boolean;
  showsMoreOptions: boolean;
  isStarting: boolean;
  errorMessage: string | null;
  discardDialog: ReactElement | null;
  onToggleMoreOptions: () => void;
  onStart: () => void;
}

function summarizeLineup({setup, players}: LineupEditor): string {
  if (setup === null) {
    return '';
  }
  const jerseys = setup.lineup.map(
    playerId => players.find(({id}) => id === playerId)?.jersey,
  );
  return translate(`matchSetup.summary.lineup.${setup.firstServer}`, {
    jerseys: jerseys.join(', '),
  });
}

export function useMatchSetupViewModel(
  proposal: MatchProposal,
): MatchSetupViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const form = useForm({
    resolver: zodResolver(matchSetupSchema),
    defaultValues: {
      ...convertMatchToValues(proposal.details),
      lateStart: {skippedSets: [], score: {us: '', them: ''}},
    },
  });
  const {isDirty, isSubmitting, errors} = form.formState;
  const [liberoLimit, lateScore] = useWatch({
    control: form.control,
    name: ['rules.liberoLimit', 'lateStart.score'],
  });
  const editor = useLineupEditor(
    proposal.lineup,
    proposal.activePlayers,
    liberoLimit,
  );
  const guard = useDiscardGuard(isDirty || editor.isDirty);
  const mutation = useStoredMutation(setUpMatch);
  const [showsMoreOptions, setShowsMoreOptions] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const submitMatch = async ({
    lateStart,
    ...details
  }: MatchSetupDetails): Promise<void> => {
    const {setup} = editor;
    if (setup === null) {
      return;
    }
    try {
      const result = await mutation.mutateAsync({
        season: proposal.season,
        details,
        setup,
        lateStart,
      });
      if (typeof result === 'string') {
        setFailureMessage(describeRefusal(result, details.rules));
      } else {
        guard.allowLeaving();
        navigation.replace('live', {matchId: result.log.match.id});
      }
    } catch (error) {
      setFailureMessage(describeSaveFailure(error));
    }
  };

  const revealErrors = ({
    format,
    rules,
    tournament,
    lateStart,
  }: FieldErrors<MatchSetupValues>): void => {
    if (format || rules || tournament || lateStart) {
      setShowsMoreOptions(true);
    }
  };

  return {
    form,
    editor,
    lineupSummary: summarizeLineup(editor),
    isMidSet: lateScore.us !== '' || lateScore.them !== '',
    showsMoreOptions,
    isStarting: isSubmitting,
    errorMessage: describeFormErrors(errors) ?? failureMessage,
    discardDialog: guard.dialog,
    onToggleMoreOptions: () => setShowsMoreOptions(!showsMoreOptions),
    onStart: form.handleSubmit(submitMatch, revealErrors),
  };
}
