import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listChecks, type CheckSummary } from '@garage/core/assistant/contracts';
import { api } from '../../platform/api';

/** The user's stored results, newest first, a page at a time. */
export function useChecks(): UseInfiniteQueryResult<CheckSummary[]> {
  return useInfiniteQuery({
    queryKey: [listChecks.path],
    queryFn: ({ pageParam }) => api.call(listChecks, { query: { olderThan: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ checks, hasOlder }) => (hasOlder ? checks.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ checks }) => checks),
    subscribed: useIsFocused(),
  });
}
