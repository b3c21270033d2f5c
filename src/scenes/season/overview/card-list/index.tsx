import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {Text} from 'components/Text';
import {useTokens} from 'theme';

import {useStyles} from './styles';

/** In window heights. FlatList's default of 21 would mount most of a 300-match season on a tablet. */
const RENDER_WINDOW_SIZE = 5;

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** A line above the cards. */
  summary?: string;
  emptyState: ReactElement;
}

/** One column of cards, or two in a wide window. */
export function CardList<Item extends {id: string}>({
  items,
  renderCard,
  summary,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const columnCount = useTokens().isWide ? 2 : 1;
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      windowSize={RENDER_WINDOW_SIZE}
      renderItem={({item}) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={
        summary && items.length > 0 ? (
          <Text variant="label" tone="muted" style={styles.summary}>
            {summary}
          </Text>
        ) : null
      }
      ListEmptyComponent={emptyState}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}
