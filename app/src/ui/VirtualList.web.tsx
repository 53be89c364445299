import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './VirtualList';

// Not FlashList: under another screen its rows measure as zero high, and it then renders every one of them.
export const VirtualList = <Item,>(props: VirtualListProps<Item>): ReactNode => (
  // It takes focus, so that a keyboard can scroll a list with no links.
  <FlatList tabIndex={0} keyboardShouldPersistTaps="handled" initialNumToRender={9} windowSize={3} {...props} />
);
