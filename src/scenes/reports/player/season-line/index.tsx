import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {JerseyBadge} from 'components/JerseyBadge';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {joinDetails} from 'formatting/details';
import {describePositions} from 'formatting/seasons';
import {buildPlayerCell} from 'formatting/tables/appearanceTable';
import {translate} from 'i18n';
import {FigureTile} from 'scenes/reports/tabs/parts/figure-tile';
import {KEY_STATISTIC_IDS} from 'stats/leaders';
import type {PlayerCounts} from 'stats/playerCounts';

import {useStyles} from './styles';

interface SeasonLineProps {
  player: Player;
  seasonCounts: PlayerCounts;
  matchCount: number;
}

export function SeasonLine({
  player,
  seasonCounts,
  matchCount,
}: SeasonLineProps): ReactElement {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <View style={styles.identity}>
        <JerseyBadge
          jersey={player.jersey}
          isLibero={player.positions.includes('L')}
        />
        <View style={styles.identityText}>
          <Text variant="heading">
            {joinDetails([
              describePositions(player),
              translate('playerReport.matches', {count: matchCount}),
              translate('playerReport.sets', {count: seasonCounts.setsPlayed}),
            ])}
          </Text>
          <Text variant="caption" tone="muted">
            {translate('playerReport.scope')}
          </Text>
        </View>
      </View>
      <View style={styles.grid}>
        {KEY_STATISTIC_IDS.map(statisticId => (
          <FigureTile
            key={statisticId}
            label={translate(`seasonReport.statistics.${statisticId}`)}
            cell={buildPlayerCell(player.id, seasonCounts, statisticId)}
            style={styles.cell}
          />
        ))}
      </View>
    </Panel>
  );
}
