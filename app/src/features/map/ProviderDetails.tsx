import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Text } from '../../ui/Text';
import { CallButton, DirectionsButton } from '../providers/contactButtons';
import { providerName } from '../providers/kinds';
import { ProviderFacts } from '../providers/ProviderFacts';

export function ProviderDetails({ provider }: { provider: ProviderSummary }): ReactNode {
  const { t } = useLingui();
  const { id, kind, address, phone, isBookable } = provider;
  const name = providerName(provider);
  return (
    <>
      <ProviderFacts provider={provider} />
      {address ? <Text color="muted">{address}</Text> : null}
      <ButtonRow>
        {phone ? <CallButton compact variant="secondary" phone={phone} name={name} /> : null}
        <DirectionsButton compact to={provider} name={name} />
      </ButtonRow>
      <Button
        compact
        label={isBookable ? t`See services and book` : kind === 'fuel' ? t`See prices` : t`See details`}
        href={`/providers/${id}`}
      />
    </>
  );
}
