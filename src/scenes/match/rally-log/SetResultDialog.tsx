import {useState, type ReactElement} from 'react';

import {TEAMS, type Team} from 'types/rally';
import type {SetState} from 'types/state';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Toggle} from 'components/Toggle';
import {useRuntime} from 'context/services';
import {translate} from 'i18n';
import {
  createSetResultActions,
  isSetResultConsistent,
  readSetResult,
} from 'operations/setResult';
import {RepairDialog} from 'scenes/match/repair/RepairDialog';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';

import {ScoreSteppers} from './ScoreSteppers';

/** The steppers start at a typical margin, a few taps from most real scores. */
const INITIAL_MARGIN = 5;

interface SetResultDialogProps {
  match: RepairedMatch;
  set: SetState;
  onClose: () => void;
}

/** Corrects the winner and score of a set that was not recorded. */
export function SetResultDialog({
  match,
  set,
  onClose,
}: SetResultDialogProps): ReactElement {
  const {ids} = useRuntime();
  const [result, setResult] = useState(() => readSetResult(set));
  const {winner, score} = result;
  const {teamNames} = match;
  const isConsistent = isSetResultConsistent(result);

  const selectWinner = (team: Team): void => {
    const selected = {winner: team, score};
    setResult(
      score && !isSetResultConsistent(selected)
        ? {winner: team, score: {us: score.them, them: score.us}}
        : selected,
    );
  };
  const toggleScore = (isKnown: boolean): void => {
    const {target} = set.scoring;
    const losingScore = Math.max(0, target - INITIAL_MARGIN);
    const initialScore = {us: losingScore, them: losingScore, [winner]: target};
    setResult({winner, score: isKnown ? initialScore : null});
  };

  return (
    <RepairDialog
      match={match}
      title={translate('rallyLog.setResult', {number: set.log.index + 1})}
      setIndex={set.log.index}
      actions={isConsistent ? createSetResultActions(set, result, ids) : []}
      onApplied={onClose}
      onDismiss={onClose}>
      <ChoiceGroup
        label={translate('rallyLog.fields.winner')}
        error={
          isConsistent ? undefined : translate('rallyLog.fields.winnerBehind')
        }
        options={TEAMS.map(team => ({value: team, label: teamNames[team]}))}
        value={winner}
        onSelect={selectWinner}
      />
      <Toggle
        label={translate('rallyLog.fields.scoreKnown')}
        value={score !== null}
        onChange={toggleScore}
      />
      {score && (
        <ScoreSteppers
          score={score}
          teamNames={teamNames}
          onChange={nextScore => setResult({winner, score: nextScore})}
        />
      )}
    </RepairDialog>
  );
}
