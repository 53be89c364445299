import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { cancelTransfer, listTransfers, type Transfer } from '@garage/core/transfer/contracts';
import { useApiMutation } from '../../platform/queries';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { format } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { Avatar } from '../account/Avatar';
import { transferTexts } from './texts';

export function OutgoingOffer({ id, recipient, expiresAt }: Transfer): ReactNode {
  const { t } = useLingui();
  const cancelling = useApiMutation(cancelTransfer, { refreshes: [listTransfers] });
  const { username } = recipient;
  const deadline = format.dayAndTime(expiresAt);
  const cancel = (): Promise<void> =>
    cancelling.mutateAsync({ params: { transferId: id } }).then(
      () => toast(t`Transfer cancelled`),
      (error: unknown) => toastError(error, transferTexts),
    );

  return (
    <>
      <Card align="center">
        <Avatar person={recipient} size={72} />
        <Badge tone="warning" label={t`Pending`} />
        <Text variant="heading" align="center">{t`Waiting for @${username}`}</Text>
        <Text color="muted" align="center">
          {t`They can accept in their Garage until ${deadline}. Until they do, the vehicle is yours, and whatever you add will go with it.`}
        </Text>
      </Card>
      <Button variant="secondary" label={t`Cancel transfer`} busy={cancelling.isPending} onPress={cancel} />
    </>
  );
}
