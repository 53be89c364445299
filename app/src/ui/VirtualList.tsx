import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface VirtualListProps<Item> {
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent: ReactElement;
  contentContainerStyle: ViewStyle;
  onEndReached?: () => void;
}

// A new first row should come into view, not push the list down out of sight.
const FOLLOW_NEW_ROWS = { disabled: true };

export const VirtualList = <Item,>(props: VirtualListProps<Item>): ReactNode => (
  <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={FOLLOW_NEW_ROWS} {...props} />
);
