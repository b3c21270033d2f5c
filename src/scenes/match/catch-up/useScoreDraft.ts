import {useState} from 'react';

import type {TeamCounts} from 'types/match';
import type {Team} from 'types/rally';
import {setMissedPointCount} from 'rules/catchUp';
import {MAX_SCORE} from 'rules/scoring';
import {createIntegerSchema} from 'validation/integerText';

const scoreSchema = createIntegerSchema(0, MAX_SCORE);

export interface ScoreField {
  text: string;
  /** Undefined while `text` is not a valid score. */
  value: number | undefined;
  error: string | undefined;
  /** `value` minus the recorded score. */
  change: number;
  onChangeText: (text: string) => void;
  onStep: (step: 1 | -1) => void;
}

export interface ScoreDraft {
  fields: Record<Team, ScoreField>;
  /** The winners of the added points, in the order of entry. */
  pointWinners: Team[];
}

export function useScoreDraft(recordedScore: TeamCounts): ScoreDraft {
  const [texts, setTexts] = useState<Partial<Record<Team, string>>>({});
  const [pointWinners, setPointWinners] = useState<Team[]>([]);

  const createField = (team: Team): ScoreField => {
    const recordedValue = recordedScore[team];
    const text = texts[team] ?? String(recordedValue);
    const {data: value, error} = scoreSchema.safeParse(text);
    const onChangeText = (newText: string): void => {
      const newValue = scoreSchema.safeParse(newText).data ?? recordedValue;
      setTexts({...texts, [team]: newText});
      setPointWinners(
        setMissedPointCount(pointWinners, team, newValue - recordedValue),
      );
    };
    return {
      text,
      value,
      error: error?.issues[0]?.message,
      change: (value ?? recordedValue) - recordedValue,
      onChangeText,
      onStep: step =>
        onChangeText(String(Math.max(0, (value ?? recordedValue) + step))),
    };
  };

  return {
    fields: {us: createField('us'), them: createField('them')},
    pointWinners,
  };
}
