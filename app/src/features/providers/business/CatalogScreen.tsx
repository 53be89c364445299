import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { CatalogRows } from '../CatalogRows';
import { providerName } from '../kinds';
import { ProviderInAddress } from '../ProviderInAddress';

export function CatalogScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ProviderInAddress title={t`Services`} mustBeMine>
      {(listing) => {
        const formOf = (serviceId: string): string => `/business/${listing.id}/catalog/${serviceId}`;
        return (
          <Screen
            title={t`Services`}
            subtitle={providerName(listing)}
            back="/business"
            footer={<Button label={t`Add a service`} icon={Plus} href={formOf('new')} />}
          >
            {listing.catalog.length > 0 ? (
              <CatalogRows catalog={listing.catalog} hrefOf={formOf} />
            ) : (
              <EmptyState
                icon={Tag}
                title={t`No services yet`}
                text={t`Add what you do, with a price and a duration, so that drivers can book it.`}
              />
            )}
          </Screen>
        );
      }}
    </ProviderInAddress>
  );
}
