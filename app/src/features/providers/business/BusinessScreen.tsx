import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { getMyBusiness } from '@garage/core/providers/contracts';
import { useApiQuery } from '../../../platform/queries';
import { RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { ClaimRow } from './ClaimRow';
import { OwnListing } from './OwnListing';

export function BusinessScreen(): ReactNode {
  const { t } = useLingui();
  const query = useApiQuery(getMyBusiness, {});
  return (
    <Screen title={t`My business`} back="/profile">
      <Loaded query={query}>
        {({ listings, claims }) => (
          <>
            {listings.length + claims.length === 0 && (
              <EmptyState
                icon={Store}
                title={t`Let drivers find and book you`}
                text={t`Show your hours, services and prices on the map, and answer bookings here.`}
              />
            )}
            {listings.map((listing) => (
              <OwnListing key={listing.id} listing={listing} />
            ))}
            {claims.length > 0 && (
              <Section title={t`Your claims`}>
                <RowGroup>
                  {claims.map((claim) => (
                    <ClaimRow key={claim.id} claim={claim} />
                  ))}
                </RowGroup>
              </Section>
            )}
            <Section title={t`Add a business`}>
              <RowGroup>
                <ListRow
                  icon={Search}
                  title={t`Claim a listing`}
                  subtitle={t`Find your business in the list, and claim it on its page.`}
                  href="/providers"
                />
                <ListRow
                  icon={Plus}
                  title={t`Create a listing`}
                  subtitle={t`For a business that is not on the map yet.`}
                  href="/business/new/listing"
                />
              </RowGroup>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
