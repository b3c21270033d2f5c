import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {OPPONENT_ID, type TouchKind} from 'types/rally';
import {LabeledPad} from 'components/TapPad/LabeledPad';
import {translate} from 'i18n';
import {useBoard} from 'scenes/match/live/board/context';

import {useStyles} from './styles';

export function OpponentPads({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const recordPossession = (override?: TouchKind): void =>
    controller.recordTouch(OPPONENT_ID, override);
  return (
    <View style={styles.opponentPads}>
      <LabeledPad
        controlId="theirBlock"
        label={translate('live.court.theirBlock')}
        onPress={() => recordPossession('block')}
      />
      <LabeledPad
        controlId={OPPONENT_ID}
        tone="opponent"
        label={translate('volleyball.opponent')}
        onPress={() => recordPossession()}
        style={styles.opponentPad}
        faceStyle={styles.opponentFace}
      />
      <LabeledPad
        controlId="freeBall"
        label={translate('live.court.freeBall')}
        onPress={() => recordPossession('freeball')}
      />
      {children}
    </View>
  );
}
