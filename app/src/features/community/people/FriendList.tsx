import { useLingui } from '@lingui/react/macro';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { listContacts, type Relation } from '@garage/core/community/people';
import { useApiQuery } from '../../../platform/queries';
import { List } from '../../../ui/List';
import { EmptyState, Loaded } from '../../../ui/states';
import { ContactRow } from './ContactRow';

const ORDER: Relation[] = ['asking_me', 'friend', 'asked_by_me', 'blocked'];

export function FriendList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Loaded query={useApiQuery(listContacts, {})}>
      {(contacts) => (
        <List
          items={ORDER.flatMap((relation) => contacts.filter((contact) => contact.relation === relation))}
          keyOf={({ id }) => id}
          renderItem={(contact) => <ContactRow key={contact.id} contact={contact} />}
          empty={
            <EmptyState
              icon={UserRoundPlus}
              title={t`No friends here yet`}
              text={t`Add the drivers you know by their username, and write to them in one tap.`}
              action={{ label: t`Add your first friend`, onPress: onAdd }}
            />
          }
        />
      )}
    </Loaded>
  );
}
