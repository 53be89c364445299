import {
  keepPreviousData,
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Endpoint, Input, Output } from '@garage/core/api/endpoint';
import { api } from './api';
import { onReconnect } from './connection';
import { onForeground } from './foreground';

// `always` makes a call fail at once when offline, so that screens say so; by default it would wait in silence.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export const refreshAll = (): void => void queryClient.invalidateQueries({}, { cancelRefetch: false });
onReconnect(refreshAll);
onForeground(refreshAll);

export const queryKeyOf = <E extends Endpoint>(contract: E, input: Input<E>): unknown[] => [contract.path, input];

/** Fetches again whatever is shown from these endpoints. */
export async function refresh(...contracts: Endpoint[]): Promise<void> {
  await Promise.all(contracts.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Goes on showing the last answer while one for new input loads. */
  keepPrevious?: boolean;
}

/** Reads from the server, and again whenever its screen is returned to. Answers are held in memory only. */
export function useApiQuery<E extends Endpoint>(
  contract: E,
  input: Input<E>,
  { keepPrevious, ...options }: QueryOptions = {},
): UseQueryResult<Output<E>> {
  return useQuery<Output<E>>({
    queryKey: queryKeyOf(contract, input),
    queryFn: () => api.call<Endpoint>(contract, input) as Promise<Output<E>>,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/** Changes something on the server, then fetches again what `refreshes` names, whether or not it worked. */
export function useApiMutation<E extends Endpoint>(
  contract: E,
  { refreshes = [] }: { refreshes?: Endpoint[] } = {},
): UseMutationResult<Output<E>, Error, Input<E>> {
  return useMutation({
    mutationFn: (input: Input<E>) => api.call<Endpoint>(contract, input) as Promise<Output<E>>,
    onSettled: () => refresh(...refreshes),
  });
}
