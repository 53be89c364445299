import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import type { Transfer } from '@garage/core/transfer/contracts';
import { useProfile } from '../../platform/session';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { IncomingOffer } from './IncomingOffer';

export default function PendingOffers({ offers }: { offers: Transfer[] }): ReactNode {
  const { t } = useLingui();
  const me = useProfile();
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
