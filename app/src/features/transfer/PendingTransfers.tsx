import { lazy, Suspense, type ReactNode } from 'react';
import { useTransfers } from './useTransfers';

// Most garages have none, so the first screen does not wait for this.
const PendingOffers = lazy(() => import('./PendingOffers'));

/** Vehicles that are on their way into or out of the garage. */
export function PendingTransfers(): ReactNode {
  const offers = useTransfers(30_000).data?.filter(({ status }) => status === 'pending') ?? [];
  if (offers.length === 0) return null;
  return (
    <Suspense>
      <PendingOffers offers={offers} />
    </Suspense>
  );
}
