import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {CourtGrid} from 'components/CourtGrid';
import {IconButton} from 'components/IconButton';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {findFirstServingSlot, listPlacedIds} from 'rules/lineupDraft';
import {getSlotInZone} from 'rules/rotation';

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
  const viewModel = usePlacementViewModel(editor);
  const {draft, players} = editor;
  const isEmpty = listPlacedIds(draft).length === 0;
  const firstServingSlot = findFirstServingSlot(draft);

  const renderZone = (zone: number): ReactElement => {
    const slot = getSlotInZone(draft.startRotation, zone);
    return (
      <ZoneTile
        zone={zone}
        player={players.find(({id}) => id === draft.lineup[slot])}
        draft={draft}
        servesFirst={slot === firstServingSlot}
        selected={slot === viewModel.targetSlot}
        onPress={() => viewModel.onPressSlot(slot)}
      />
    );
  };

  return (
    <Panel
      title={translate(
        isMidSet ? 'lineup.court.midSetTitle' : 'lineup.court.title',
      )}
      actions={
        <>
          <Button
            icon={RotateCw}
            label={translate('lineup.court.turn')}
            disabled={isEmpty}
            onPress={viewModel.onTurn}
          />
          <IconButton
            icon={Eraser}
            label={translate('lineup.court.clear')}
            disabled={isEmpty}
            onPress={viewModel.onClear}
            style={styles.clearButton}
          />
        </>
      }>
      <CourtGrid renderZone={renderZone} style={styles.court} />
      <View style={styles.roster}>
        <Text variant="label" tone="gold" accessibilityLiveRegion="polite">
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
      <RoleFields editor={editor} />
    </Panel>
  );
}
