import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {Button} from 'components/Button';
import {CompactPanel} from 'components/CompactPanel';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {PlayerOption} from './PlayerOption';
import {useStyles} from './styles';

interface BenchPanelProps {
  players: readonly Player[];
  liberoIds: readonly string[];
  selectedId: string | null;
  onSelect: (playerId: string) => void;
  onAddPlayer: () => void;
}

export function BenchPanel({
  players,
  liberoIds,
  selectedId,
  onSelect,
  onAddPlayer,
}: BenchPanelProps): ReactElement {
  const styles = useStyles();
  const title = translate('substitution.bench.title');
  return (
    <CompactPanel title={title} style={styles.column}>
      {players.length === 0 ? (
        <Text tone="muted">{translate('substitution.bench.empty')}</Text>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.grid}>
          {players.map(player => (
            <View key={player.id} style={styles.benchCell}>
              <PlayerOption
                player={player}
                direction="in"
                liberoLabel={
                  liberoIds.includes(player.id)
                    ? translate('substitution.bench.libero')
                    : undefined
                }
                selected={player.id === selectedId}
                onSelect={onSelect}
              />
            </View>
          ))}
        </View>
      )}
      <Button
        tone="outline"
        icon={UserPlus}
        label={translate('substitution.newPlayer.open')}
        onPress={onAddPlayer}
      />
    </CompactPanel>
  );
}
