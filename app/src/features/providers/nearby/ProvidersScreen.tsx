import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { listProviders, MAX_LISTED, MAX_SEARCH_LENGTH } from '@garage/core/providers/contracts';
import { providerKind, type NearbyProvider, type ProviderKind } from '@garage/core/providers/listing';
import { useApiQuery } from '../../../platform/queries';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Input } from '../../../ui/form/TextField';
import { format, joined } from '../../../ui/format';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { optionsOf } from '../../../ui/options';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { TabStrip } from '../../../ui/TabStrip';
import { hrefWith, useBookingWish } from '../bookingWish';
import { KIND_ICONS, providerName } from '../kinds';
import { ProviderFacts } from '../ProviderFacts';
import { BesideMap } from './BesideMap';
import { OriginBar } from './OriginBar';
import { useOrigin } from './useOrigin';

const PAGE = 25;
const TABS = {
  workshop: msg`Workshops`,
  towing: msg`Towing`,
  roadside: msg`Roadside`,
  fuel: msg({ message: 'Fuel', context: 'stations' }),
};

export function ProvidersScreen(): ReactNode {
  const { t } = useLingui();
  const kind = providerKind.safeParse(useLocalSearchParams().kind).data ?? 'workshop';
  const origin = useOrigin();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const query = useApiQuery(
    listProviders,
    { query: { lat: 0, lng: 0, ...origin.position, kind, search, limit } },
    { enabled: origin.position !== null, keepPrevious: true },
  );

  return (
    <Screen title={t`Providers`} back="/map" width="wide" scroll={false}>
      <TabStrip
        tabs={optionsOf<ProviderKind>(TABS)}
        value={kind}
        onChange={(next) => router.setParams({ kind: next })}
      />
      <BesideMap origin={origin} providers={query.data}>
        <OriginBar origin={origin} />
        <Input
          label={t`Search by name or street`}
          placeholder={t`Search by name or street`}
          icon={Search}
          maxLength={MAX_SEARCH_LENGTH}
          value={search}
          onChange={setSearch}
        />
        <Loaded query={query}>
          {(providers) =>
            providers.length === 0 ? (
              <EmptyState
                icon={KIND_ICONS[kind]}
                title={search ? t`Nothing found` : t`Nothing is listed yet`}
                text={t`If you run such a business, list it so that drivers can find you.`}
                action={{ label: t`Create a listing`, variant: 'secondary', href: '/business/new/listing' }}
              />
            ) : (
              <RowGroup>
                {providers.map((provider) => (
                  <ProviderRow key={provider.id} provider={provider} />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        {query.data?.length === limit && limit < MAX_LISTED && (
          <Button variant="secondary" label={t`Show more`} onPress={() => setLimit(limit + PAGE)} />
        )}
      </BesideMap>
    </Screen>
  );
}

function ProviderRow({ provider }: { provider: NearbyProvider }): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      icon={KIND_ICONS[provider.kind]}
      title={providerName(provider)}
      subtitle={joined(format.metres(provider.distanceM), provider.address)}
      href={hrefWith(`/providers/${provider.id}`, useBookingWish())}
    >
      <ProviderFacts provider={provider} />
      {provider.isBookable && <Badge tone="accent" label={t`Takes bookings in the app`} />}
    </ListRow>
  );
}
