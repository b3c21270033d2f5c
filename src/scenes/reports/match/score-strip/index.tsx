import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {MatchState} from 'types/state';
import {Text, type TextTone} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatScore} from 'formatting/numbers';
import {formatSetSummary} from 'formatting/setSummaries';
import {translate} from 'i18n';
import {getMatchResult} from 'rules/scoring';
import {summarizeSet} from 'rules/selectors';

import {useStyles} from './styles';

const RESULT_TONES = {
  win: 'positive',
  loss: 'accent',
  draw: 'warning',
} as const;
const SET_TONES = {us: RESULT_TONES.win, them: RESULT_TONES.loss};

interface ScoreOptionProps {
  label: string;
  spokenLabel: string;
  score: string;
  tone: TextTone;
  isWholeMatch?: boolean;
  selected: boolean;
  onPress: () => void;
}

function ScoreOption({
  label,
  spokenLabel,
  score,
  tone,
  isWholeMatch = false,
  selected,
  onPress,
}: ScoreOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${spokenLabel}, ${score}`}
      onPress={onPress}
      style={[
        styles.option,
        isWholeMatch && styles.matchOption,
        selected && styles.selectedOption,
      ]}>
      <Text variant="label" tone={selected ? 'normal' : 'muted'}>
        {label}
      </Text>
      <Text variant={isWholeMatch ? 'figure' : 'button'} tone={tone}>
        {score}
      </Text>
    </Touchable>
  );
}

interface ScoreStripProps {
  state: MatchState;
  setIndex: number | undefined;
  onSelectSet: (setIndex: number | undefined) => void;
}

/** The result and the set scores, which also select the whole match or one set. */
export function ScoreStrip({
  state: {status, setsWon, sets},
  setIndex,
  onSelectSet,
}: ScoreStripProps): ReactElement {
  const styles = useStyles();
  const result = status === 'final' ? getMatchResult(setsWon) : null;
  const matchLabel = translate(
    result ? `volleyball.results.${result}` : 'reports.match.inProgress',
  );
  return (
    <View
      role="radiogroup"
      aria-label={translate('reports.match.scope')}
      style={styles.strip}>
      <ScoreOption
        isWholeMatch
        label={matchLabel}
        spokenLabel={translate('reports.match.wholeMatch', {
          result: matchLabel,
        })}
        score={formatScore(setsWon.us, setsWon.them)}
        tone={result ? RESULT_TONES[result] : 'normal'}
        selected={setIndex === undefined}
        onPress={() => onSelectSet(undefined)}
      />
      {sets.map((set, index) => {
        const label = translate('volleyball.setNumber', {number: index + 1});
        return (
          <ScoreOption
            key={set.log.id}
            label={label}
            spokenLabel={label}
            score={formatSetSummary(summarizeSet(set))}
            tone={set.winner ? SET_TONES[set.winner] : 'normal'}
            selected={setIndex === index}
            onPress={() => onSelectSet(index)}
          />
        );
      })}
    </View>
  );
}
