import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { inChunksOf } from '@garage/core/api/chunks';

import type { ProviderSource } from '@garage/core/providers/listing';
import { brandKeyOf } from '@garage/core/providers/searchText';
import type { Database, Transaction } from '../../../platform/database.ts';
import { anyOf } from '../../../platform/reading.ts';
import { derivedColumns } from '../listings.ts';
import type { ProviderEntry } from './entry.ts';
import { readProviderFile } from './providerFile.ts';
import { atomically, countBy, type ImportOptions, type ImportReport } from './report.ts';

const ROWS_PER_INSERT = 1000;
const REFRESHED = ['source', 'kind', 'name', 'nameKa', 'address', 'phone', 'lat', 'lng', 'hours', 'search', 'brandKey'];

type Listing = [id: string, entry: ProviderEntry];

/** Adds and refreshes listings. Those that have members are theirs to keep, and those that were removed stay so. */
export function importProviders(
  db: Database,
  content: string,
  options: ImportOptions & { areSamples?: boolean } = {},
): Promise<ImportReport> {
  const { entries, skipped, source } = readProviderFile(content);
  return atomically(db, options, async (trx) => {
    const removed = await removedIds(trx);
    const imported: Listing[] = [];
    for (const chunk of inChunksOf(ROWS_PER_INSERT, [...entries])) {
      const written = await writeUnclaimed(trx, chunk, options.areSamples ? 'sample' : source);
      for (const [id, entry] of chunk) {
        if (written.has(id)) imported.push([id, entry]);
        else if (removed.has(id)) skipped.push({ row: entry.id, reason: 'Removed by an operator' });
        else skipped.push({ row: entry.id, reason: 'Claimed, so its members keep it up to date' });
      }
    }
    await replaceCatalogs(trx, imported);
    return { counts: countBy(imported, ([, { kind }]) => kind), skipped };
  });
}

async function removedIds(trx: Transaction): Promise<Set<string>> {
  const removed = await trx.selectFrom('providers').select('id').where('isListed', '=', false).execute();
  return new Set(removed.map(({ id }) => id));
}

async function writeUnclaimed(trx: Transaction, listings: Listing[], source: ProviderSource): Promise<Set<string>> {
  const rows = listings.map(([id, entry]) => {
    const { kind, name, nameKa, address, phone, lat, lng, brand, otherNames } = entry;
    const derived = { ...derivedColumns(entry, [brand, ...otherNames]), brandKey: brandKeyOf(brand) };
    return { id, source, kind, name, nameKa, address, phone, lat, lng, ...derived };
  });
  const written = await trx
    .insertInto('providers')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(Object.fromEntries(REFRESHED.map((column) => [column, sql.ref(`excluded.${column}`)])))
        .where('providers.isListed', '=', true)
        .where(sql<boolean>`not exists (select from provider_members where provider_id = providers.id)`),
    )
    .returning('id')
    .execute();
  return new Set(written.map(({ id }) => id));
}

async function replaceCatalogs(trx: Transaction, listings: Listing[]): Promise<void> {
  await trx
    .deleteFrom('catalogItems')
    .where('providerId', '=', anyOf(listings.map(([id]) => id)))
    .execute();
  const items = listings.flatMap(([providerId, { catalog }]) =>
    catalog.map((service) => ({ ...service, providerId, id: randomUUID() })),
  );
  for (const chunk of inChunksOf(ROWS_PER_INSERT, items)) await trx.insertInto('catalogItems').values(chunk).execute();
}
