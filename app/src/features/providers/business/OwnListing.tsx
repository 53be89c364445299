import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { providerName } from '../kinds';
import { ProviderFacts } from '../ProviderFacts';

export function OwnListing({ listing }: { listing: ProviderSummary }): ReactNode {
  const { t } = useLingui();
  const home = `/business/${listing.id}`;
  return (
    <Section title={providerName(listing)}>
      <ProviderFacts provider={listing} />
      {!listing.isBookable && (
        <Notice text={t`Drivers can book once you have opening hours and at least one service.`} />
      )}
      <RowGroup>
        <ListRow
          icon={CalendarCheck}
          title={t`Agenda`}
          subtitle={t`Confirm requests and complete visits`}
          href={home}
        />
        <ListRow icon={Tag} title={t`Services`} subtitle={t`Prices and durations`} href={`${home}/catalog`} />
        <ListRow
          icon={Pencil}
          title={t`Edit listing`}
          subtitle={t`Contacts, place, hours and bays`}
          href={`${home}/listing`}
        />
        <ListRow icon={Eye} title={t`See it as drivers do`} href={`/providers/${listing.id}`} />
      </RowGroup>
    </Section>
  );
}
