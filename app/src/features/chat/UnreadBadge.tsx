import { plural } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listConversations, MAX_UNREAD } from '@garage/core/chat/contracts';
import { useApiQuery } from '../../platform/queries';
import { Text } from '../../ui/Text';
import { radius, themed } from '../../ui/theme';

/** Nothing when all is read. */
export function UnreadBadge({ unread }: { unread: number }): ReactNode {
  const styles = useStyles();
  if (unread === 0) return null;
  return (
    <View
      role="img"
      aria-label={plural(unread, { one: '# unread message', other: '# unread messages' })}
      style={styles.badge}
    >
      <Text variant="caption" color="onAccent" tabular maxFontSizeMultiplier={1.2} style={styles.figure}>
        {unread < MAX_UNREAD ? unread : `${MAX_UNREAD - 1}+`}
      </Text>
    </View>
  );
}

/** Of all chats together. It asks now and then, so that only the chat screens hold a socket. */
export function UnreadTotal(): ReactNode {
  const { data = [] } = useApiQuery(listConversations, {}, { refetchInterval: 30_000, staleTime: 5000 });
  return <UnreadBadge unread={data.reduce((sum, { unread }) => sum + unread, 0)} />;
}

const useStyles = themed((colors) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  figure: { fontSize: 12, fontWeight: '700' },
}));
