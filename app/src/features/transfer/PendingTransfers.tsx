import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useProfile } from '../../platform/session';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { IncomingOffer } from './IncomingOffer';
import { useTransfers } from './useTransfers';

/** Vehicles that are on their way into or out of the garage. */
export function PendingTransfers(): ReactNode {
  const { t } = useLingui();
  const me = useProfile();
  const offers = useTransfers(30_000).data?.filter(({ status }) => status === 'pending') ?? [];
  return offers.map((offer) => {
    const { id, username } = offer.recipient;
    if (id === me.id) return <IncomingOffer key={offer.id} {...offer} />;
    return (
      <RowGroup key={offer.id}>
        <ListRow
          icon={Hourglass}
          tone="warning"
          title={offer.vehicleName}
          subtitle={t`Transfer pending: waiting for @${username}`}
          href={`/vehicles/${offer.vehicleId}/transfer`}
        />
      </RowGroup>
    );
  });
}
