import type {ReactElement} from 'react';
import {View} from 'react-native';

import {HeaderBar} from 'components/Header';
import {BackButton} from 'components/Header/BackButton';
import {Text} from 'components/Text';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';

import {PRACTICE_STEPS} from './steps';
import {useStyles} from './styles';

export function PromptHeader({stepIndex}: {stepIndex: number}): ReactElement {
  const styles = useStyles();
  const {onCommand} = useBoard();
  const {us, them} = useLiveView(view => view.scoreboard.scores);
  const score = formatScore(us, them);
  const step = PRACTICE_STEPS[stepIndex];
  return (
    <HeaderBar>
      <BackButton onPress={() => onCommand('back')} />
      <View style={styles.prompt}>
        <Text role="heading" variant="label" tone="muted" numberOfLines={1}>
          {step
            ? translate('practice.progress', {
                step: stepIndex + 1,
                stepCount: PRACTICE_STEPS.length,
                lesson: translate(`practice.lessons.${step.lesson}`),
                score,
              })
            : translate('practice.finished.heading', {score})}
        </Text>
        <Text
          accessibilityLiveRegion="polite"
          variant="heading"
          tone="gold"
          numberOfLines={2}
          adjustsFontSizeToFit>
          {translate(
            step ? `practice.steps.${step.prompt}` : 'practice.finished.prompt',
          )}
        </Text>
      </View>
    </HeaderBar>
  );
}
