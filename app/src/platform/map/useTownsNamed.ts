import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchText } from '@garage/core/providers/searchText';
import type { Place } from './gazetteer';

async function loadTowns(): Promise<(Place & { words: string })[]> {
  const { PLACES } = await import('./gazetteer');
  return PLACES.filter(({ kind }) => kind !== 'country' && kind !== 'sea').map((town) => ({
    ...town,
    words: ` ${searchText(Object.values(town.names).join(' '))}`,
  }));
}

/** The bundled towns and districts with a name that begins so in any alphabet, the largest first. */
export function useTownsNamed(typed: string, limit: number): UseQueryResult<Place[]> {
  const start = ` ${searchText(typed)}`;
  return useQuery({
    queryKey: ['gazetteer'],
    queryFn: loadTowns,
    staleTime: Infinity,
    select: (towns) => towns.filter(({ words }) => words.includes(start)).slice(0, limit),
  });
}
