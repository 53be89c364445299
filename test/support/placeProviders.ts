import { randomUUID } from 'node:crypto';
import { inChunksOf } from '@garage/core/api/chunks';
import type { Position } from '@garage/core/measures/geo';
import type { ProviderKind } from '@garage/core/providers/listing';
import { searchText } from '@garage/core/providers/searchText';
import type { Database } from '../../server/src/platform/database.ts';

const BARE = { source: 'file', kind: 'workshop', nameKa: '', address: '', phone: '+44 20 7946 0001' } as const;

/** Puts bare listings on the map. */
export async function placeProviders(db: Database, places: (Position & { kind?: ProviderKind; name?: string })[]) {
  const rows = places.map(({ name = '', ...place }) => ({
    ...BARE,
    ...place,
    id: randomUUID(),
    name,
    search: searchText(name),
  }));
  for (const chunk of inChunksOf(2000, rows)) await db.insertInto('providers').values(chunk).execute();
}
