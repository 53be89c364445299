import { useLingui } from '@lingui/react/macro';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { radius, space, themed } from '../../ui/theme';
import type { Entry } from './entries';
import { MessageRow } from './MessageRow';

const FAR_FROM_NEWEST = 300;
// Someone reading older messages is not moved by a new one. Someone at the end follows along.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface Props {
  entries: Entry[];
  isGroup: boolean;
  /** Absent once the list reaches the room's beginning. */
  onLoadOlder?: () => void;
  onChoose: (entry: Entry) => void;
}

/** Upside down, so that it opens on the newest message and keeps that in view when the keyboard takes its room. */
export function MessageList({ entries, isGroup, onLoadOlder, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const list = useRef<FlatList<Entry>>(null);
  const [isFarBack, setIsFarBack] = useState(false);

  const justWritten = entries[0]?.unsent?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  return (
    <View role="log" aria-label={t`Messages`} style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        data={entries}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageRow entry={item} isGroup={isGroup} onPress={() => onChoose(item)} />}
        ListFooterComponent={
          onLoadOlder ? <Button compact variant="plain" label={t`Earlier messages`} onPress={onLoadOlder} /> : undefined
        }
        onEndReached={onLoadOlder}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsFarBack(nativeEvent.contentOffset.y > FAR_FROM_NEWEST)}
        maintainVisibleContentPosition={HOLD_POSITION}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        // A browser counts any scrolling as a drag, even the one that follows sending.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
      />
      {isFarBack && (
        <View style={styles.jump}>
          <IconButton
            icon={ChevronsDown}
            label={t`Go to the newest message`}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  jump: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
