import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { acceptTransfer, declineTransfer, listTransfers, type Transfer } from '@garage/core/transfer/contracts';
import { listSharedGarages } from '@garage/core/sharing/contracts';
import { useApiMutation } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { confirm } from '../../ui/confirm';
import { format } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { Card, Columns, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { Plate } from '../garage/vehicles/Plate';
import { transferTexts } from './texts';

// A toast, because a refused answer usually means that the offer is gone, and its card with it.
const explain = (error: unknown): void => toastError(error, transferTexts);

export function IncomingOffer({ id, vehicleName, plate, sender: { username }, expiresAt }: Transfer): ReactNode {
  const { t } = useLingui();
  const accepting = useApiMutation(acceptTransfer, { refreshes: [listTransfers, listSharedGarages] });
  const declining = useApiMutation(declineTransfer, { refreshes: [listTransfers] });
  const offer = { params: { transferId: id } };
  const deadline = format.dayAndTime(expiresAt);

  const accept = (): Promise<void> =>
    accepting.mutateAsync(offer).then(() => toast(t`The vehicle is now yours`), explain);

  async function decline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Decline this vehicle?`,
      text: t`It stays with @${username}, who can offer it again.`,
      confirmLabel: t`Decline vehicle`,
      destructive: true,
    });
    if (isConfirmed) await declining.mutateAsync(offer).catch(explain);
  }

  return (
    <Card role="group" aria-label={t`Offer from @${username}`}>
      <Columns stackOnPhone>
        <Row align="flex-start">
          <IconTile icon={KeyRound} tone="success" />
          <Stack gap="xs" grow>
            <Row gap="sm" wrap>
              <Text variant="heading">{vehicleName}</Text>
              {plate ? <Plate plate={plate} /> : null}
            </Row>
            <Text variant="caption" color="muted">
              {t`@${username} is handing it over to you, with its records and documents. Answer by ${deadline}.`}
            </Text>
          </Stack>
        </Row>
        <ButtonRow>
          <Button variant="secondary" label={t`Decline`} busy={declining.isPending} onPress={decline} />
          <Button label={t`Accept`} busy={accepting.isPending} onPress={accept} />
        </ButtonRow>
      </Columns>
    </Card>
  );
}
