import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {OPPONENT_ID, type TouchKind} from 'types/rally';
import {translate} from 'i18n';
import {useBoard} from 'scenes/match/live/board/context';
import {LabeledPad} from 'scenes/match/shared/TapPad/LabeledPad';

import {useStyles} from './styles';

export function OpponentPads({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const {controller} = useBoard();
  const recordPossession = (override?: TouchKind): void =>
    controller.dispatch({type: 'recordTouch', playerId: OPPONENT_ID, override});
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
