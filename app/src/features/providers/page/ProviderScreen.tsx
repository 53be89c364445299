import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import type { ProviderPage } from '@garage/core/providers/listing';
import { Button } from '../../../ui/Button';
import { Columns, RowGroup, Section, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useIsDesktop } from '../../../ui/theme';
import { hrefWith, useBookingWish } from '../bookingWish';
import { CatalogRows } from '../CatalogRows';
import { providerName } from '../kinds';
import { ProviderInAddress } from '../ProviderInAddress';
import { OsmCredit } from '../sources';
import { ContactCard } from './ContactCard';
import { HoursCard } from './HoursCard';
import { StationPrices } from './StationPrices';

export function ProviderScreen(): ReactNode {
  const { t } = useLingui();
  return <ProviderInAddress title={t`Provider`}>{(provider) => <Page provider={provider} />}</ProviderInAddress>;
}

function Page({ provider }: { provider: ProviderPage }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const wish = useBookingWish();
  const { id, kind, phone, catalog, isBookable, isClaimed, isMine } = provider;
  const canBook = isBookable && !isMine;
  const bookingHref = (serviceId?: string): string => hrefWith(`/providers/${id}/book`, { ...wish, serviceId });
  const book = canBook && <Button compact={isDesktop} label={t`Book`} icon={CalendarPlus} href={bookingHref()} />;

  return (
    <Screen
      title={providerName(provider)}
      back={`/providers?kind=${kind}`}
      width="wide"
      actions={isDesktop && book}
      footer={!isDesktop && book}
    >
      <Columns stackOnPhone>
        <Stack gap="lg">
          <ContactCard provider={provider} />
          {kind === 'workshop' && !isBookable && (
            <Notice
              tone="neutral"
              text={
                phone
                  ? t`This workshop takes no bookings in the app. Call to arrange a visit.`
                  : t`This workshop takes no bookings in the app, and its phone number is not known.`
              }
            />
          )}
          {kind === 'fuel' && <StationPrices providerId={id} />}
          {catalog.length > 0 && (
            <Section title={t`Services`}>
              <CatalogRows catalog={catalog} hrefOf={canBook ? bookingHref : undefined} />
            </Section>
          )}
        </Stack>
        <Stack gap="lg">
          <HoursCard provider={provider} />
          <RowGroup>
            {isMine ? (
              <ListRow
                icon={Store}
                title={t`You run this listing`}
                subtitle={t`Open its agenda`}
                href={`/business/${id}`}
              />
            ) : (
              <ListRow
                icon={Store}
                title={isClaimed ? t`Do you work here?` : t`Is this your business?`}
                subtitle={t`Claim the listing to edit it and answer bookings.`}
                href={`/providers/${id}/claim`}
              />
            )}
          </RowGroup>
          <OsmCredit providers={[provider]} />
        </Stack>
      </Columns>
    </Screen>
  );
}
