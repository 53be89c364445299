import { useQuery } from '@tanstack/react-query';
import { distanceBetween } from '@garage/core/measures/geo';
import type { ProviderSummary } from '@garage/core/providers/listing';
import type { Whereabouts } from '../../platform/location/useLocation';
import { fetchRescuers, searchArea, useKeptRescuers } from './kept';

const SHOWN = 20;

export interface Rescuers {
  /** The nearest first. */
  rescuers: ProviderSummary[];
  isLoading: boolean;
  /** The list could not be renewed, and is as it was last kept. */
  isOld: boolean;
}

/** Shows the kept list at once, and renews it meanwhile. */
export function useRescuers({ fix }: Whereabouts): Rescuers {
  const area = searchArea(fix);
  const { isPending, isError } = useQuery({ queryKey: ['rescuers', area], queryFn: () => fetchRescuers(area) });
  const kept = useKeptRescuers(({ rescuers }) => rescuers);
  const from = fix ?? area;
  const rescuers = [...kept].sort((a, b) => distanceBetween(from, a) - distanceBetween(from, b)).slice(0, SHOWN);
  return { rescuers, isLoading: isPending, isOld: isError };
}
