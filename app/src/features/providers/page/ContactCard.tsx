import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconTile } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CallButton, DirectionsButton } from '../contactButtons';
import { KIND_ICONS, KIND_LABELS, providerName } from '../kinds';
import { ProviderFacts } from '../ProviderFacts';

export function ContactCard({ provider }: { provider: ProviderSummary }): ReactNode {
  const { t } = useLingui();
  const { kind, address, phone, isBookable } = provider;
  const name = providerName(provider);
  return (
    <Card>
      <Row>
        <IconTile icon={KIND_ICONS[kind]} size={56} />
        <Stack gap="none" grow>
          <Text variant="strong">{t(KIND_LABELS[kind])}</Text>
          {address ? (
            <Text selectable variant="caption" color="muted">
              {address}
            </Text>
          ) : null}
          {phone ? (
            <Text selectable variant="caption" color="muted">
              {phone}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <ProviderFacts provider={provider} />
      <ButtonRow>
        {phone ? <CallButton compact variant={isBookable ? 'secondary' : 'primary'} phone={phone} name={name} /> : null}
        <DirectionsButton compact to={provider} name={name} />
      </ButtonRow>
    </Card>
  );
}
