import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CheckCheck from 'lucide-react-native/icons/check-check';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { getInbox, markInboxRead, type NotificationTopic } from '@garage/core/notifications/contracts';
import { useApiMutation, useApiQuery } from '../../platform/queries';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { format } from '../../ui/format';
import type { IconType } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';

const ICONS: Record<NotificationTopic, IconType> = {
  reminders: Bell,
  appointments: CalendarCheck,
  help: HandHelping,
  chats: MessageCircle,
  events: CalendarHeart,
  account: UserRound,
};

export function InboxScreen(): ReactNode {
  const { t } = useLingui();
  const inbox = useApiQuery(getInbox, {}, { refetchInterval: 15_000 });
  const markRead = useApiMutation(markInboxRead, { refreshes: [getInbox] });
  const unreadIds = inbox.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  return (
    <Screen
      title={t`Notifications`}
      back="/"
      scroll={false}
      actions={
        <>
          {unreadIds.length > 0 && (
            <IconButton
              icon={CheckCheck}
              label={t`Mark all as read`}
              onPress={() => markRead.mutate({ body: { ids: unreadIds } })}
            />
          )}
          <IconButton icon={Settings} label={t`Notification settings`} href="/profile/notifications" />
        </>
      }
    >
      <Loaded query={inbox}>
        {(entries) => (
          <List
            items={entries}
            keyOf={({ id }) => id}
            renderItem={({ id, topic, title, body, route, createdAt, read }) => (
              <ListRow
                icon={ICONS[topic]}
                tone={read ? 'neutral' : 'accent'}
                title={title}
                subtitle={body}
                href={route}
                onPress={() => markRead.mutate({ body: { ids: [id] } })}
              >
                <Row gap="sm">
                  {!read && <Badge tone="accent" label={t`New`} />}
                  <Text variant="caption" color="muted">
                    {format.fromNow(createdAt)}
                  </Text>
                </Row>
              </ListRow>
            )}
            empty={
              <EmptyState
                icon={Bell}
                title={t`Nothing yet`}
                text={t`News of your appointments, chats and help requests will land here.`}
                action={{ label: t`Choose what you get`, variant: 'secondary', href: '/profile/notifications' }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
