import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {HorizontalScroller} from 'components/HorizontalScroller';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatMeasure} from 'formatting/measures';
import {formatPlayer} from 'formatting/names';
import {listLeaderNotes} from 'formatting/seasonReport';
import {translate} from 'i18n';
import type {SceneNavigation} from 'scenes/routes';
import {listLeaders, type Leader} from 'stats/leaders';
import type {Report} from 'stats/report';

import {useStyles} from './styles';

function LeaderTile({leader}: {leader: Leader}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<SceneNavigation>();
  const {player, statisticId, measure} = leader;
  const title = translate('seasonReport.leaders.title', {
    statistic: translate(`seasonReport.statistics.${statisticId}`),
  });
  const name = formatPlayer(player);
  const value = formatMeasure(measure);
  const [basis, ...notes] = listLeaderNotes(leader);
  return (
    <Touchable
      aria-label={`${title}: ${[name, value, basis, ...notes].join(', ')}`}
      onPress={() =>
        navigation.navigate('playerReport', {
          seasonId: player.seasonId,
          playerId: player.id,
        })
      }
      style={styles.tile}>
      <Text variant="label" tone="gold">
        {title}
      </Text>
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" tone="muted">
          {basis}
        </Text>
      </View>
      {notes.map(note => (
        <Text key={note} variant="caption" tone="muted" numberOfLines={1}>
          {note}
        </Text>
      ))}
    </Touchable>
  );
}

/** One row that scrolls sideways, so that the report tabs stay in view on a phone. */
export const Leaders = memo(function LeadersView({
  report,
}: {
  report: Report;
}): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroller contentStyle={styles.row}>
      {listLeaders(report).map(leader => (
        <LeaderTile key={leader.statisticId} leader={leader} />
      ))}
    </HorizontalScroller>
  );
});
