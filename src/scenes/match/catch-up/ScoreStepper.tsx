import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import {BUTTON_TONES, getLabelColor} from 'components/Button/styles';
import {TextField} from 'components/TextField';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {MAX_SCORE} from 'rules/scoring';

import {TEAM_TONES, useStyles} from './styles';
import type {ScoreField} from './useScoreDraft';

const ICON_PROPS = {size: 30, strokeWidth: 3, 'aria-hidden': true};

interface ScoreStepperProps {
  team: Team;
  teamName: string;
  field: ScoreField;
}

export function ScoreStepper({
  team,
  teamName,
  field,
}: ScoreStepperProps): ReactElement {
  const styles = useStyles();
  const label = translate('catchUp.scoreboard.score', {team: teamName});
  const tone = TEAM_TONES[team];
  return (
    <View style={styles.stepper}>
      <TextField
        label={teamName}
        aria-label={label}
        error={field.error}
        value={field.text}
        onChangeText={field.onChangeText}
        keyboardType="number-pad"
        maxFontSizeMultiplier={1}
        selectTextOnFocus
        style={styles.scoreInput}
      />
      <View style={styles.stepButtons}>
        <Touchable
          aria-label={translate('common.decrease', {label})}
          disabled={field.value === 0}
          onPress={() => field.onStep(-1)}
          style={[styles.stepButton, BUTTON_TONES.dark]}>
          <Minus {...ICON_PROPS} color={getLabelColor('dark')} />
        </Touchable>
        <Touchable
          aria-label={translate('common.increase', {label})}
          disabled={field.value === MAX_SCORE}
          onPress={() => field.onStep(1)}
          style={[
            styles.stepButton,
            styles.increaseButton,
            BUTTON_TONES[tone],
          ]}>
          <Plus {...ICON_PROPS} color={getLabelColor(tone)} />
        </Touchable>
      </View>
    </View>
  );
}
