import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { Output } from '@garage/core/api/endpoint';
import { getAgenda } from '@garage/core/booking/contracts';
import { day } from '@garage/core/measures/days';
import { useApiQuery } from '../../../platform/queries';

export type Agenda = Output<typeof getAgenda>;

/** The agenda of the listing and the day that the address names. It keeps itself fresh. */
export function useAgenda(): UseQueryResult<Agenda> {
  const params = useLocalSearchParams<{ providerId: string; day?: string }>();
  return useApiQuery(
    getAgenda,
    { params: { providerId: params.providerId }, query: { day: day.safeParse(params.day).data } },
    { keepPrevious: true, refetchInterval: 15_000 },
  );
}
