import type { ReactNode } from 'react';
import { listSharedGarages } from '@garage/core/sharing/contracts';
import { useApiQuery } from '../../platform/queries';
import { SharedGarageSection } from './SharedGarageSection';

/** Other people's garages, under the user's own. They come from the server, and are never stored. */
export function SharedGarages(): ReactNode {
  const { data: garages = [] } = useApiQuery(listSharedGarages, {}, { refetchInterval: 30_000 });
  return garages.map((garage) => <SharedGarageSection key={garage.shareId} {...garage} />);
}
