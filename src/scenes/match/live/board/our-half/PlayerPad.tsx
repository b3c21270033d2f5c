import {memo, type ReactElement} from 'react';

import {Text} from 'components/Text';
import {formatPlayer, getShortName} from 'formatting/names';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {TapFace} from 'scenes/match/shared/TapPad/TapFace';
import {TapTarget} from 'scenes/match/shared/TapPad/TapTarget';

import {useStyles} from './styles';

interface PlayerPadProps {
  /** A roster id, or `UNKNOWN_PLAYER_ID`. */
  playerId: string;
  isServing?: boolean;
  isSetter?: boolean;
  isLibero?: boolean;
  /** The libero is believed to be in for this player. A tap is accepted all the same. */
  isReplaced?: boolean;
}

const PlayerLabels = memo(function PlayerLabelsView({
  playerId,
  isServing,
  isSetter,
  isLibero,
  isReplaced,
}: PlayerPadProps): ReactElement {
  const styles = useStyles();
  const player = useBoard().playersById.get(playerId);
  const getCaption = (): string => {
    if (isLibero || isReplaced) {
      return translate(isLibero ? 'live.court.libero' : 'live.court.liberoIn');
    }
    const name = player
      ? getShortName(player)
      : translate('touches.unknownPlayer');
    return joinDetails([name, isSetter && translate('live.court.setter')]);
  };
  return (
    <>
      <Text
        variant="figure"
        tone={isReplaced ? 'muted' : 'normal'}
        maxFontSizeMultiplier={1}
        style={styles.jersey}>
        {player?.jersey ?? translate('touches.unknownJersey')}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={styles.caption}>
        {getCaption()}
      </Text>
      {isServing && (
        <Text
          variant="button"
          maxFontSizeMultiplier={1}
          style={styles.serveBadge}>
          {translate('live.court.serve')}
        </Text>
      )}
    </>
  );
});

function PlayerFace(props: PlayerPadProps): ReactElement {
  const {playerId, isServing, isLibero, isReplaced} = props;
  const styles = useStyles();
  const isLastTapped = useLiveView(
    view => view.lastTappedPlayerId === playerId,
  );
  return (
    <TapFace
      controlId={playerId}
      style={[
        styles.playerFace,
        isLibero && styles.liberoFace,
        isReplaced && styles.replacedFace,
        isServing && styles.servingFace,
        isLastTapped && styles.tappedFace,
      ]}>
      <PlayerLabels {...props} />
    </TapFace>
  );
}

export const PlayerPad = memo(function PlayerPadView(
  props: PlayerPadProps,
): ReactElement {
  const {playerId, isServing} = props;
  const {controller, playersById} = useBoard();
  const player = playersById.get(playerId);
  return (
    <TapTarget
      controlId={playerId}
      accessibilityLabel={
        player ? formatPlayer(player) : translate('touches.unknownPlayer')
      }
      accessibilityHint={isServing ? translate('live.serving') : undefined}
      onPress={() => controller.dispatch({type: 'recordTouch', playerId})}>
      <PlayerFace {...props} />
    </TapTarget>
  );
});
