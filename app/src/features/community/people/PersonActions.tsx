import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { acceptFriend, removeFriend, requestFriend, unblockPerson, type Contact } from '@garage/core/community/people';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { useChange } from '../useChange';
import { useOpenChat } from './useOpenChat';

/** The next step with someone, whatever they are to the user now. */
export function PersonActions({ contact: { id, username, relation } }: { contact: Contact }): ReactNode {
  const { t } = useLingui();
  const target = { params: { personId: id } };
  const ask = useChange(requestFriend);
  const accept = useChange(acceptFriend);
  const remove = useChange(removeFriend);
  const unblock = useChange(unblockPerson);
  const chat = useOpenChat();

  if (relation === 'self') return <Button variant="secondary" label={t`Edit profile`} href="/profile/edit" />;
  if (relation === 'blocked') {
    return <Button variant="secondary" label={t`Unblock`} busy={unblock.isBusy} onPress={() => unblock.run(target)} />;
  }
  return (
    <Stack gap="sm">
      <Button icon={MessageCircle} label={t`Write a message`} busy={chat.isPending} onPress={() => chat.mutate(id)} />
      {relation === 'stranger' && (
        <Button
          variant="secondary"
          icon={UserRoundPlus}
          label={t`Add as a friend`}
          busy={ask.isBusy}
          onPress={() => ask.run({ body: { username } })}
        />
      )}
      {relation === 'asking_me' && (
        <Button
          variant="secondary"
          icon={UserCheck}
          label={t`Accept the request`}
          busy={accept.isBusy}
          onPress={() => accept.run(target)}
        />
      )}
      {(relation === 'asking_me' || relation === 'asked_by_me') && (
        <Button
          variant="plain"
          label={relation === 'asking_me' ? t`Decline` : t`Cancel the request`}
          busy={remove.isBusy}
          onPress={() => remove.run(target)}
        />
      )}
    </Stack>
  );
}
