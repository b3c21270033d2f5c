import {useCallback, useMemo, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import type {SetState} from 'types/state';
import {EmptyState} from 'components/EmptyState';
import {RallyRow} from 'components/RallyRow';
import {translate} from 'i18n';
import type {RallyLogViewModel} from 'scenes/match/rally-log/useRallyLogViewModel';

import {EventRow} from './EventRow';
import {GapRow} from './GapRow';
import {interleaveGaps, listLogItems, type LogItem} from './listLogItems';
import {useStyles} from './styles';

/** Keeps the rows being read in place when the insertion gaps appear above them. */
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 40};
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 7;

interface LogListProps {
  viewModel: RallyLogViewModel;
  set: SetState;
  header?: ReactElement;
}

function RowSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

export function LogList({viewModel, set, header}: LogListProps): ReactElement {
  const styles = useStyles();
  const {match, conflicts, isInserting, isNewestFirst} = viewModel;
  const {commands, onPressRally, onPressGap} = viewModel;
  const {rules} = match.state.log.match;
  const entryItems = useMemo(
    () => listLogItems(set, rules, conflicts),
    [set, rules, conflicts],
  );
  const items = useMemo(() => {
    const oldestFirst = isInserting
      ? interleaveGaps(entryItems, set)
      : entryItems;
    return isNewestFirst ? [...oldestFirst].reverse() : oldestFirst;
  }, [entryItems, set, isInserting, isNewestFirst]);

  const renderItem = useCallback(
    ({item}: {item: LogItem}): ReactElement => {
      switch (item.type) {
        case 'rally':
          return (
            <RallyRow
              rally={item.rally}
              playersById={match.playersById}
              warning={item.warning}
              onPress={onPressRally}
            />
          );
        case 'event':
          return (
            <EventRow
              set={set}
              entry={item.entry}
              names={match}
              warning={item.warning}
              onPress={commands.editEntry}
            />
          );
        case 'gap':
          return <GapRow position={item.position} onPress={onPressGap} />;
      }
    },
    [match, set, commands, onPressRally, onPressGap],
  );

  return (
    <FlatList
      // Another set or order starts at the top.
      key={`${set.log.id}-${isNewestFirst}`}
      testID="log-list"
      data={items}
      renderItem={renderItem}
      windowSize={RENDER_WINDOW_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          title={translate('rallyLog.noEvents.title')}
          hint={translate('rallyLog.noEvents.hint')}
        />
      }
      style={styles.list}
    />
  );
}
