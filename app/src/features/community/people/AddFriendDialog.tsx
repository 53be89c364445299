import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { listContacts, requestFriend } from '@garage/core/community/people';
import { api } from '../../../platform/api';
import { refresh } from '../../../platform/queries';
import { useProfile } from '../../../platform/session';
import { Dialog } from '../../../ui/Dialog';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/useForm';
import { toast } from '../../../ui/toast';
import { UsernameField } from '../../account/UsernameField';
import { communityTexts } from '../texts';

export function AddFriendDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const ownName = useProfile().username;
  const form = useForm({
    initial: { username: '' },
    schema: requestFriend.body,
    texts: communityTexts,
    async onSubmit(body) {
      const { username, relation } = await api.call(requestFriend, { body });
      await refresh(listContacts);
      toast(relation === 'friend' ? t`You and ${username} are friends.` : t`Your request was sent to ${username}.`);
      onClose();
    },
  });
  return (
    <Dialog title={t`Add a friend`} onClose={onClose}>
      <UsernameField
        label={t`Username`}
        hint={t`They find it in their Profile. Yours is @${ownName}.`}

        autoFocus
        {...form.field('username')}
      />
      <SubmitButton form={form} label={t`Send request`} />
    </Dialog>
  );
}
