import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { derivedId } from '@garage/core/api/ids';
import { listShares, shareGarage } from '@garage/core/sharing/contracts';
import { api } from '../../platform/api';
import { refresh } from '../../platform/queries';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/useForm';
import { IconTile } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { UsernameField } from '../account/UsernameField';
import { sharingTexts } from './texts';

/** One invitation. `draftId` makes its retries count once. */
export function InviteForm({ draftId, onShared }: { draftId: string; onShared: () => void }): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    initial: { username: '' },
    schema: shareGarage.body,
    read: ({ username }) => ({ id: derivedId(draftId, username), username }),
    texts: sharingTexts,
    async onSubmit(body) {
      await api.call(shareGarage, { body });
      await refresh(listShares);
      onShared();
    },
  });

  return (
    <Card gap="lg">
      <Row align="flex-start">
        <IconTile icon={Eye} />
        <Stack gap="none" grow>
          <Text variant="strong">{t`Read-only access`}</Text>
          <Text variant="caption" color="muted">
            {t`They see all your vehicles with their records, costs and documents, and can change nothing. You can revoke it at any time.`}
          </Text>
        </Stack>
      </Row>
      <UsernameField label={t`Username`} hint={t`They will find it in their Profile.`} {...form.field('username')} />
      <SubmitButton form={form} label={t`Share garage`} />
    </Card>
  );
}
