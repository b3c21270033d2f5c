import type {ReactElement} from 'react';
import {FlatList} from 'react-native';

import type {Player} from 'types/player';
import {EmptyState} from 'components/EmptyState';
import {RallyRow} from 'components/RallyRow';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useSeasonRosterQuery} from 'context/queries';
import {translate} from 'i18n';
import type {MetricRallyRequest} from 'operations/metricRallies';
import type {SceneProps} from 'scenes/routes';
import {QueryContent, QueryScene} from 'scenes/shared/QueryContent';

import {useStyles} from './styles';
import {useRallyListViewModel} from './useRallyListViewModel';

interface RallyListViewProps {
  request: MetricRallyRequest;
  players: readonly Player[];
}

function RallyListView({request, players}: RallyListViewProps): ReactElement {
  const styles = useStyles();
  const viewModel = useRallyListViewModel(request, players);
  return (
    <Screen
      title={viewModel.title}
      subtitle={viewModel.subtitle}
      onBack={viewModel.onBack}
      scrolls={false}
      narrow>
      <QueryContent query={viewModel.ralliesQuery}>
        {matchRallies =>
          matchRallies.length === 0 ? (
            <EmptyState
              title={translate('reports.rallyList.empty.title')}
              hint={translate('reports.rallyList.empty.hint')}
            />
          ) : (
            <FlatList
              testID="rally-list"
              data={matchRallies}
              keyExtractor={({rally}) => rally.entry.event.id}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <Text variant="caption" tone="muted" align="center">
                  {translate('reports.rallyList.hint')}
                </Text>
              }
              renderItem={({item}) => (
                <RallyRow
                  rally={item.rally}
                  playersById={viewModel.playersById}
                  location={viewModel.describeLocation(item)}
                  onPress={viewModel.onEditRally}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function RallyListScene({route}: SceneProps<'rallyList'>): ReactElement {
  return (
    <QueryScene query={useSeasonRosterQuery(route.params.seasonId)}>
      {({players}) => (
        <RallyListView request={route.params} players={players} />
      )}
    </QueryScene>
  );
}
