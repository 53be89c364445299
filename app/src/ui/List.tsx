import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Stack } from './layout';
import { radius, space, themed } from './theme';
import { VirtualList } from './VirtualList';

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: ReactElement;
  onEndReached?: () => void;
}

/** A card of any number of rows, of which only those in view exist. Put it in a `Screen` with `scroll={false}`. */
export function List<Item>({ items, keyOf, renderItem, header, empty, onEndReached }: Props<Item>): ReactNode {
  const styles = useStyles();
  return (
    <VirtualList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : undefined}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = themed((colors) => ({
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
