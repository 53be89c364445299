import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './VirtualList';

// Not FlashList: in a browser it takes twice as long to show its first rows.
export const VirtualList = <Item,>(props: VirtualListProps<Item>): ReactNode => (
  // It takes focus, so that a keyboard can scroll a list with no links.
  <FlatList tabIndex={0} keyboardShouldPersistTaps="handled" initialNumToRender={9} windowSize={3} {...props} />
);
