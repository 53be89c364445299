import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getPerson, listContacts, requestFriend } from '@garage/core/community/people';
import { api } from '../../../platform/api';
import { useApiQuery } from '../../../platform/queries';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/useForm';
import { Card } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { Avatar } from '../../account/Avatar';
import { UsernameField } from '../../account/UsernameField';
import { communityTexts } from '../texts';
import { goToChatWith, useOpenChat } from './useOpenChat';

export function NewChatScreen(): ReactNode {
  const { t } = useLingui();
  const contacts = useApiQuery(listContacts, {});
  const chat = useOpenChat('replace');
  const form = useForm({
    initial: { username: '' },
    schema: requestFriend.body,
    texts: communityTexts,
    onSubmit: async (params) => goToChatWith((await api.call(getPerson, { params })).id, 'replace'),
  });

  return (
    <Screen title={t`New message`} back="/community" scroll={false}>
      <List
        header={
          <>
            <Card>
              <UsernameField label={t`Username`} {...form.field('username')} />
              <SubmitButton form={form} label={t`Open chat`} />
            </Card>
            <Text variant="heading" role="heading" aria-level={2}>{t`Friends`}</Text>
          </>
        }
        items={contacts.data?.filter(({ relation }) => relation === 'friend') ?? []}
        keyOf={({ id }) => id}
        renderItem={(friend) => (
          <ListRow
            leading={<Avatar person={friend} />}
            title={friend.username}
            onPress={() => chat.mutate(friend.id)}
          />
        )}
        empty={
          <Loaded query={contacts}>
            {() => (
              <Notice
                tone="neutral"
                text={t`Your friends will be listed here.`}
                action={{ label: t`Add a friend`, href: '/community?tab=friends' }}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
