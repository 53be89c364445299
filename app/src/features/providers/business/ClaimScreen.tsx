import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { claimListing } from '@garage/core/providers/contracts';
import type { ProviderPage } from '@garage/core/providers/listing';
import { api } from '../../../platform/api';
import { newId } from '../../../platform/ids';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useForm } from '../../../ui/form/useForm';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { KIND_ICONS, providerName } from '../kinds';
import { ProviderInAddress } from '../ProviderInAddress';
import { PROVIDER_TEXTS } from '../texts';
import { EvidenceField } from './EvidenceField';

export function ClaimScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ProviderInAddress title={t`Claim a listing`}>{(provider) => <ClaimForm provider={provider} />}</ProviderInAddress>
  );
}

function ClaimForm({ provider }: { provider: ProviderPage }): ReactNode {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useForm({
    initial: { id, evidence: '' },
    schema: claimListing.body,
    texts: PROVIDER_TEXTS,
    onSubmit: (body) => api.call(claimListing, { params: { providerId: provider.id }, body }),
  });
  return (
    <FormScreen
      form={form}
      title={t`Claim a listing`}
      back={`/providers/${provider.id}`}
      submitLabel={t`Send for approval`}
      onDone={() => router.dismissTo('/business')}
    >
      <RowGroup>
        <ListRow icon={KIND_ICONS[provider.kind]} title={providerName(provider)} subtitle={provider.address} />
      </RowGroup>
      <Text color="muted">{t`Once your claim is approved, you can edit the listing and answer its bookings.`}</Text>
      <EvidenceField {...form.field('evidence')} />
    </FormScreen>
  );
}
