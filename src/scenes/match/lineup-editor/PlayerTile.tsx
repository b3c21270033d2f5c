import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatPlayer, getShortName} from 'formatting/names';

import {useStyles} from './styles';

/** Two digits still fit the narrowest tile at this scale. */
const MAX_FONT_SCALE = 1.5;

interface PlayerTileProps {
  player: Player;
  isPlaced: boolean;
  isLibero: boolean;
  selected: boolean;
  onPress: () => void;
}

export function PlayerTile({
  player,
  isPlaced,
  isLibero,
  selected,
  onPress,
}: PlayerTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.playerCell}>
      <Touchable
        role="checkbox"
        aria-checked={isPlaced}
        aria-label={formatPlayer(player)}
        onPress={onPress}
        style={[
          styles.tile,
          styles.playerTile,
          isLibero && styles.liberoTile,
          isPlaced && styles.placedTile,
          selected && styles.selectedTile,
        ]}>
        <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {player.jersey}
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getShortName(player)}
        </Text>
      </Touchable>
    </View>
  );
}
