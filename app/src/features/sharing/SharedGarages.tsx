import { lazy, Suspense, type ReactNode } from 'react';
import { listSharedGarages } from '@garage/core/sharing/contracts';
import { useApiQuery } from '../../platform/queries';

// Most garages have none, so the first screen does not wait for this.
const SharedGarageSection = lazy(() => import('./SharedGarageSection'));

/** Other people's garages, under the user's own. They come from the server, and are never stored. */
export function SharedGarages(): ReactNode {
  const { data: garages = [] } = useApiQuery(listSharedGarages, {}, { refetchInterval: 30_000 });
  return garages.map((garage) => (
    <Suspense key={garage.shareId}>
      <SharedGarageSection {...garage} />
    </Suspense>
  ));
}
