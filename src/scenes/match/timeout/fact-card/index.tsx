import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AllowanceStrip} from './AllowanceStrip';
import {FactTile} from './FactTile';
import {KillZoneMap} from './KillZoneMap';
import {useFactCardStyles} from './styles';
import {useFactCardViewModel, type FactSource} from './useFactCardViewModel';

interface FactCardProps extends FactSource {
  /** Fills the scene: the type grows with the window, and landscape has two columns. */
  isFullScreen?: boolean;
}

export function FactCard({
  isFullScreen = false,
  ...source
}: FactCardProps): ReactElement {
  const viewModel = useFactCardViewModel(source);
  const styles = useFactCardStyles(isFullScreen);
  return (
    <View testID="fact-card" style={styles.card}>
      <View style={styles.tiles}>
        <View style={styles.tilePair}>
          <FactTile
            fact={viewModel.momentum}
            runTeam={viewModel.runTeam}
            styles={styles}
          />
          <FactTile fact={viewModel.reception} styles={styles} />
        </View>
        <View style={styles.tilePair}>
          <FactTile fact={viewModel.scorers} styles={styles} />
          <FactTile
            fact={viewModel.opponentKills}
            picture={
              <KillZoneMap spots={viewModel.killSpots} styles={styles} />
            }
            styles={styles}
          />
        </View>
      </View>
      <AllowanceStrip allowances={viewModel.allowances} styles={styles} />
    </View>
  );
}
