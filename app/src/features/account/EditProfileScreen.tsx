import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { removeAvatar, updateProfile, uploadAvatar } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import type { Bytes } from '../../platform/files/types';
import { keepProfile, useProfile } from '../../platform/session';
import { Button } from '../../ui/Button';
import { FilePicker } from '../../ui/form/FilePicker';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/useForm';
import { Card } from '../../ui/layout';
import { ErrorNotice } from '../../ui/states';
import { Avatar } from './Avatar';
import { accountTexts } from './texts';

export function EditProfileScreen(): ReactNode {
  const { t } = useLingui();
  const profile = useProfile();
  const avatar = useMutation({
    mutationFn: (upload: Bytes | null) => (upload ? api.call(uploadAvatar, {}, { upload }) : api.call(removeAvatar)),
    onSuccess: keepProfile,
  });
  const form = useForm({
    initial: { username: profile.username },
    schema: updateProfile.body,
    texts: accountTexts,
    onSubmit: async (body) => keepProfile(await api.call(updateProfile, { body })),
  });

  return (
    <FormScreen form={form} title={t`Edit profile`} back="/profile">
      <Card align="center">
        <Avatar person={profile} size={96} />
        <FilePicker onPick={([photo]) => avatar.mutate(photo.bytes)} />
        {profile.avatarId && (
          <Button
            compact
            variant="plain"
            label={t`Remove photo`}
            busy={avatar.isPending}
            onPress={() => avatar.mutate(null)}
          />
        )}
      </Card>
      <ErrorNotice error={avatar.error} />
      <TextField
        label={t`Username`}
        hint={t`Other drivers see this name and find you by it. They never see your email.`}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('username')}
      />
    </FormScreen>
  );
}
