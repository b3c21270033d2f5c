import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {Text, type TextTone} from 'components/Text';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';

import {useStyles} from './styles';

const CAPTION_TONES: Record<Team | 'nobody', TextTone> = {
  us: 'positive',
  them: 'accent',
  nobody: 'muted',
};

interface ScoreTileProps {
  score: Pick<SetSnapshot, 'usScore' | 'themScore'>;
  pointTo: Team | null;
}

/** The score after a point, and who won it. */
export function ScoreTile({score, pointTo}: ScoreTileProps): ReactElement {
  const styles = useStyles();
  const winner = pointTo ?? 'nobody';
  return (
    <View style={[styles.tile, styles[winner]]}>
      <Text variant="heading">
        {formatScore(score.usScore, score.themScore)}
      </Text>
      <Text variant="label" tone={CAPTION_TONES[winner]}>
        {translate(`rallyLog.row.pointTo.${winner}`)}
      </Text>
    </View>
  );
}
