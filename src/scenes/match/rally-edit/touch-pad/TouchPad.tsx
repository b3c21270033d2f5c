import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import {OPPONENT_ID, UNKNOWN_PLAYER_ID, type TouchKind} from 'types/rally';
import {CourtGrid} from 'components/CourtGrid';
import {MaxFontScaleContext, Text} from 'components/Text';
import {formatPlayer, getShortName} from 'formatting/names';
import {translate, type TranslationKey} from 'i18n';
import {getPlayerInZone} from 'rules/rotation';
import {TapPad} from 'scenes/match/shared/TapPad';
import {LabeledPad} from 'scenes/match/shared/TapPad/LabeledPad';

import {useStyles} from './styles';

/** The court has a fixed height. */
const MAX_FONT_SCALE = 1.15;

const OPPONENT_PADS: {labelKey: TranslationKey; override: TouchKind | null}[] =
  [
    {labelKey: 'live.court.theirBlock', override: 'block'},
    {labelKey: 'volleyball.opponent', override: null},
    {labelKey: 'live.court.freeBall', override: 'freeball'},
  ];

interface TouchPadProps {
  lineup: readonly string[];
  rotation: number;
  liberoIds: readonly string[];
  playersById: PlayersById;
  onTouch: (playerId: string, override: TouchKind | null) => void;
}

/** The touch buttons of Live, with the players who were on court for the edited rally. */
export function TouchPad({
  lineup,
  rotation,
  liberoIds,
  playersById,
  onTouch,
}: TouchPadProps): ReactElement {
  const styles = useStyles();
  const renderPlayerPad = (playerId: string): ReactElement => {
    const player = playersById.get(playerId);
    const isLibero = liberoIds.includes(playerId);
    const name = player
      ? getShortName(player)
      : translate('touches.unknownPlayer');
    return (
      <TapPad
        key={playerId}
        controlId={playerId}
        accessibilityLabel={player ? formatPlayer(player) : name}
        faceStyle={isLibero && styles.liberoFace}
        onPress={() => onTouch(playerId, null)}>
        <Text variant="title">
          {player?.jersey ?? translate('touches.unknownJersey')}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.name}>
          {isLibero ? translate('volleyball.positions.L') : name}
        </Text>
      </TapPad>
    );
  };
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.pad}>
        <View style={[styles.row, styles.opponentRow]}>
          {OPPONENT_PADS.map(({labelKey, override}) => (
            <LabeledPad
              key={labelKey}
              controlId={labelKey}
              tone="opponent"
              label={translate(labelKey)}
              onPress={() => onTouch(OPPONENT_ID, override)}
            />
          ))}
        </View>
        <View style={[styles.row, styles.playerRow]}>
          <CourtGrid
            renderZone={zone =>
              renderPlayerPad(getPlayerInZone(lineup, rotation, zone))
            }
            style={styles.court}
          />
          <View style={styles.sideColumn}>
            {[UNKNOWN_PLAYER_ID, ...liberoIds].map(renderPlayerPad)}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
