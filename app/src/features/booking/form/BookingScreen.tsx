import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loading } from '../../../ui/states';
import { useIsFirstSyncing, useVehicles } from '../../garage/GarageProvider';
import { CallButton } from '../../providers/contactButtons';
import { providerName } from '../../providers/kinds';
import { ProviderInAddress } from '../../providers/ProviderInAddress';
import { BOOKING_TEXTS } from '../texts';
import { BookingForm } from './BookingForm';

export function BookingScreen(): ReactNode {
  const { t } = useLingui();
  const vehicles = useVehicles().map(({ vehicle }) => vehicle);
  // The form picks its vehicle once, so the one in the address must be there by then.
  if (useIsFirstSyncing())
    return (
      <Screen title={t`Book a visit`} back="/providers">
        <Loading />
      </Screen>
    );
  return (
    <ProviderInAddress title={t`Book a visit`}>
      {(provider) => {
        if (provider.isBookable && vehicles.length > 0) return <BookingForm provider={provider} vehicles={vehicles} />;
        const name = providerName(provider);
        return (
          <Screen title={t`Book a visit`} subtitle={name} back={`/providers/${provider.id}`}>
            {provider.isBookable ? (
              <EmptyState
                icon={CarFront}
                title={t`Add your vehicle first`}
                text={t`The workshop sees which car is coming, and its work goes into that car's history.`}
                action={{ label: t`Add vehicle`, href: '/vehicles/new' }}
              />
            ) : (
              <>
                <EmptyState
                  icon={CalendarX}
                  tone="neutral"
                  title={t`No bookings here`}
                  text={t(BOOKING_TEXTS.not_bookable)}
                />
                <CallButton phone={provider.phone} name={name} />
              </>
            )}
          </Screen>
        );
      }}
    </ProviderInAddress>
  );
}
