import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listContacts } from '@garage/core/community/people';
import { useApiQuery } from '../../platform/queries';
import { IconButton } from '../../ui/Button';
import { joined } from '../../ui/format';
import { RowGroup, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useAddressTab } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { space, useIsDesktop } from '../../ui/theme';
import { ConversationList } from '../chat/ConversationList';
import { CommunityList } from './communities/CommunityList';
import { EventList } from './events/EventList';
import { HelpBanner } from './HelpBanner';
import { AddFriendDialog } from './people/AddFriendDialog';
import { FriendList } from './people/FriendList';

const TABS = ['chats', 'communities', 'friends', 'events'] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const [tab, setTab] = useAddressTab(TABS);
  const [isAddingFriend, setIsAddingFriend] = useState(false);
  const addFriend = (): void => setIsAddingFriend(true);

  const contacts = useApiQuery(listContacts, {}, { refetchInterval: 15_000 });
  const requests = contacts.data?.filter(({ relation }) => relation === 'asking_me').length ?? 0;

  const labels = {
    chats: t`Chats`,
    communities: t`Communities`,
    friends: joined(t`Friends`, requests > 0 && String(requests)),
    events: t`Events`,
  };
  const starts = [
    { tab: 'chats', label: t`New message`, action: { icon: SquarePen, href: '/chat/new' } },
    { tab: 'communities', label: t`Create a community`, action: { icon: Plus, href: '/communities/new' } },
    { tab: 'friends', label: t`Add a friend`, action: { icon: UserRoundPlus, onPress: addFriend } },
  ];
  const start = starts.find((candidate) => candidate.tab === tab);

  return (
    <Screen
      title={t`Community`}
      width="wide"
      scroll={false}
      actions={!isDesktop && start && <IconButton label={start.label} color="accent" {...start.action} />}
    >
      <View style={[styles.fill, isDesktop && styles.columns]}>
        <Stack style={isDesktop ? styles.aside : styles.top}>
          <HelpBanner />
          {isDesktop && (
            <RowGroup>
              {starts.map(({ label, action }) => (
                <ListRow key={label} title={label} {...action} />
              ))}
            </RowGroup>
          )}
        </Stack>
        <View style={styles.fill}>
          <TabStrip tabs={TABS.map((value) => ({ value, label: labels[value] }))} value={tab} onChange={setTab} />
          {tab === 'chats' && <ConversationList />}
          {tab === 'communities' && <CommunityList />}
          {tab === 'friends' && <FriendList onAdd={addFriend} />}
          {tab === 'events' && <EventList />}
        </View>
      </View>
      {isAddingFriend && <AddFriendDialog onClose={() => setIsAddingFriend(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row-reverse' },
  top: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  aside: { width: '34%', paddingTop: space.sm, paddingLeft: space.sm, paddingRight: space.lg },
});
