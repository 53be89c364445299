import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { getCommunity, leaveCommunity, listMembers, type Community } from '@garage/core/community/communities';
import { api } from '../../../platform/api';
import { useApiQuery } from '../../../platform/queries';
import { IconButton } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { CommunityCard } from './CommunityCard';
import { MemberRow } from './MemberRow';

const LIST = '/community?tab=communities';

export function CommunityPage(): ReactNode {
  const { t } = useLingui();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const query = useApiQuery(getCommunity, { params: { communityId } });
  const isMember = Boolean(query.data?.role);
  const members = useApiQuery(listMembers, { params: { communityId } }, { enabled: isMember });

  return (
    <Screen
      title={t`About this community`}
      back={LIST}
      scroll={false}
      actions={query.data?.role && <MemberActions community={query.data} />}
    >
      <Loaded query={query}>
        {(community) => (
          <List
            header={
              <>
                <CommunityCard community={community} />
                {isMember && <Text variant="heading" role="heading" aria-level={2}>{t`Members`}</Text>}
              </>
            }
            items={isMember ? (members.data ?? []) : []}
            keyOf={({ id }) => id}
            renderItem={(member) => <MemberRow community={community} member={member} />}
            empty={
              isMember ? (
                <Loaded query={members}>{() => null}</Loaded>
              ) : (
                <Notice tone="neutral" text={t`Join to read the chat and see who is here.`} />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function MemberActions({ community: { id, name, role, memberCount } }: { community: Community }): ReactNode {
  const { t } = useLingui();

  async function leave(): Promise<void> {
    const ifOthersStay =
      role === 'admin'
        ? t`If no other admin stays, the longest member takes over.`
        : t`You will stop getting its messages. You can join again later.`;
    const isConfirmed = await confirm({
      title: t`Leave ${name}?`,
      text:
        memberCount === 1 ? t`You are its only member, so the community and its chat will be deleted.` : ifOthersStay,
      confirmLabel: t`Leave`,
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.call(leaveCommunity, { params: { communityId: id } });
    router.dismissTo(LIST);
  }

  return (
    <>
      {role === 'admin' && <IconButton icon={Pencil} label={t`Edit community`} href={`/communities/${id}/edit`} />}
      <IconButton icon={LogOut} label={t`Leave community`} onPress={() => leave().catch(toastError)} />
    </>
  );
}
