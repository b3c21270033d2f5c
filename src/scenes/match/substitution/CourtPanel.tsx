import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PlayersById} from 'types/player';
import type {SetSnapshot} from 'types/state';
import {CompactPanel} from 'components/CompactPanel';
import {CourtGrid} from 'components/CourtGrid';
import {translate} from 'i18n';
import {findReplacedPlayerId} from 'rules/libero';
import {getPlayerInZone} from 'rules/rotation';

import {PlayerOption} from './PlayerOption';
import {useStyles} from './styles';

interface CourtPanelProps {
  snapshot: SetSnapshot;
  playersById: PlayersById;
  selectedId: string | null;
  onSelect: (playerId: string) => void;
}

export function CourtPanel({
  snapshot,
  playersById,
  selectedId,
  onSelect,
}: CourtPanelProps): ReactElement {
  const styles = useStyles();
  const title = translate('substitution.court.title');
  const replacedId = findReplacedPlayerId(snapshot);
  const renderZone = (zone: number): ReactElement | undefined => {
    const player = playersById.get(
      getPlayerInZone(snapshot.lineup, snapshot.rotation, zone),
    );
    return (
      player && (
        <PlayerOption
          player={player}
          direction="out"
          liberoLabel={
            player.id === replacedId
              ? translate('substitution.court.liberoIn')
              : undefined
          }
          selected={player.id === selectedId}
          onSelect={onSelect}
        />
      )
    );
  };
  return (
    <CompactPanel title={title} style={styles.column}>
      <View role="radiogroup" aria-label={title}>
        <CourtGrid renderZone={renderZone} style={styles.court} />
      </View>
    </CompactPanel>
  );
}
