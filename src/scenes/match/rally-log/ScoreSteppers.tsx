import type {ReactElement} from 'react';

import type {TeamCounts} from 'types/match';
import {TEAMS, type Team} from 'types/rally';
import {Stepper} from 'components/Stepper';
import {MAX_SCORE} from 'rules/scoring';

interface ScoreSteppersProps {
  score: TeamCounts;
  teamNames: Record<Team, string>;
  onChange: (score: TeamCounts) => void;
}

export function ScoreSteppers({
  score,
  teamNames,
  onChange,
}: ScoreSteppersProps): ReactElement {
  return (
    <>
      {TEAMS.map(team => (
        <Stepper
          key={team}
          label={teamNames[team]}
          value={score[team]}
          min={0}
          max={MAX_SCORE}
          onChange={points => onChange({...score, [team]: points})}
        />
      ))}
    </>
  );
}
