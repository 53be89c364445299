import { useQuery } from '@tanstack/react-query';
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
export function useTownsNamed(typed: string): Place[] {
  const { data: towns = [] } = useQuery({ queryKey: ['gazetteer'], queryFn: loadTowns, staleTime: Infinity });
  const start = ` ${searchText(typed)}`;
  return towns.filter(({ words }) => words.includes(start));
}
