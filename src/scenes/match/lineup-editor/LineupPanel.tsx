import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {Button} from 'components/Button';
import {CourtGrid} from 'components/CourtGrid';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {colors} from 'configuration/colors';
import {formatPlayer} from 'formatting/names';
import {translate} from 'i18n';
import {listPlacedIds} from 'rules/lineupDraft';
import {getSlotInZone} from 'rules/rotation';
import {getFirstServingSlot} from 'rules/setSetup';
import {useTokens} from 'theme';

import {PlayerTile} from './PlayerTile';
import {RoleFields} from './RoleFields';
import {useStyles} from './styles';
import type {LineupEditor} from './useLineupEditor';
import {usePlacementViewModel} from './usePlacementViewModel';
import {ZoneTile} from './ZoneTile';

export interface EditorPanelProps {
  editor: LineupEditor;
  /** True when recording starts in a set that has begun. */
  isMidSet?: boolean;
}

export function LineupPanel({
  editor,
  isMidSet = false,
}: EditorPanelProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const viewModel = usePlacementViewModel(editor);
  const {draft, players} = editor;
  const {firstServer, startRotation} = draft;
  const isEmpty = listPlacedIds(draft).length === 0;
  const findPlayer = (slot: number): Player | undefined =>
    players.find(({id}) => id === draft.lineup[slot]);
  const ourFirstServer =
    firstServer &&
    findPlayer(getFirstServingSlot({firstServer, startRotation}));

  const renderZone = (zone: number): ReactElement => {
    const slot = getSlotInZone(startRotation, zone);
    const player = findPlayer(slot);
    return (
      <ZoneTile
        zone={zone}
        player={player}
        draft={draft}
        servesFirst={player !== undefined && player === ourFirstServer}
        selected={slot === viewModel.targetSlot}
        onPress={() => viewModel.onPressSlot(slot)}
      />
    );
  };

  return (
    <Panel
      title={translate(
        isMidSet ? 'lineup.court.midSetTitle' : 'lineup.court.title',
      )}>
      <CourtGrid renderZone={renderZone} style={styles.court} />
      <View style={styles.roster}>
        <Text variant="label" tone="gold" aria-live="polite">
          {viewModel.prompt}
        </Text>
        <View
          role="group"
          aria-label={translate('lineup.court.players')}
          style={styles.playerGrid}>
          {players.map(player => (
            <PlayerTile
              key={player.id}
              player={player}
              isPlaced={draft.lineup.includes(player.id)}
              isLibero={draft.liberoIds.includes(player.id)}
              selected={player.id === viewModel.selectedPlayerId}
              onPress={() => viewModel.onPressPlayer(player)}
            />
          ))}
        </View>
      </View>
      <View style={styles.row}>
        <Button
          icon={RotateCw}
          label={translate('lineup.court.turn')}
          disabled={isEmpty}
          onPress={viewModel.onTurn}
          style={styles.fill}
        />
        <Button
          icon={Eraser}
          label={translate('lineup.court.clear')}
          disabled={isEmpty}
          onPress={viewModel.onClear}
        />
      </View>
      {ourFirstServer && (
        <View style={styles.row}>
          <Volleyball size={iconSize} color={colors.gold} aria-hidden />
          <Text variant="bodyStrong" aria-live="polite" style={styles.fill}>
            {translate(`lineup.serve.ourFirstServer.${firstServer}`, {
              player: formatPlayer(ourFirstServer),
            })}
          </Text>
        </View>
      )}
      <RoleFields editor={editor} />
    </Panel>
  );
}
