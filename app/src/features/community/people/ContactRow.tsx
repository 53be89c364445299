import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { acceptFriend, removeFriend, unblockPerson, type Contact, type Relation } from '@garage/core/community/people';
import { Button, IconButton } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Avatar } from '../../account/Avatar';
import { useChange } from '../useChange';
import { RELATIONS } from './relations';
import { useOpenChat } from './useOpenChat';

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useLingui();
  const { id, username, relation } = contact;
  const target = { params: { personId: id } };
  const accept = useChange(acceptFriend);
  const remove = useChange(removeFriend);
  const unblock = useChange(unblockPerson);
  const chat = useOpenChat();

  const controls: Partial<Record<Relation, ReactNode>> = {
    asking_me: (
      <>
        <IconButton
          icon={CircleCheck}
          color="accent"
          label={t`Accept ${username}`}
          disabled={accept.isBusy}
          onPress={() => accept.run(target)}
        />
        <IconButton icon={X} color="muted" label={t`Decline ${username}`} onPress={() => remove.run(target)} />
      </>
    ),
    asked_by_me: (
      <IconButton
        icon={X}
        color="muted"
        label={t`Cancel the request to ${username}`}
        onPress={() => remove.run(target)}
      />
    ),
    friend: (
      <IconButton
        icon={MessageCircle}
        color="accent"
        label={t`Write to ${username}`}
        disabled={chat.isPending}
        onPress={() => chat.mutate(id)}
      />
    ),
    blocked: (
      <Button
        compact
        variant="plain"
        label={t`Unblock`}
        fullLabel={t`Unblock ${username}`}
        onPress={() => unblock.run(target)}
      />
    ),
  };
  return (
    <ListRow
      leading={<Avatar person={contact} />}
      title={username}
      subtitle={t(RELATIONS[relation].label)}
      href={`/people/${username}`}
      controls={controls[relation]}
    />
  );
}
