import type {ReactElement} from 'react';

import type {Team} from 'types/rally';
import {Text} from 'components/Text';
import {useLiveView} from 'scenes/match/live/board/context';

import {useStyles} from './styles';

export function Score({team}: {team: Team}): ReactElement {
  const styles = useStyles();
  const score = useLiveView(view => view.scoreboard.scores[team]);
  return (
    <Text
      testID={`score-${team}`}
      variant="score"
      align="center"
      maxFontSizeMultiplier={1}
      style={styles.score}>
      {score}
    </Text>
  );
}
