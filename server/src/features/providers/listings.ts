import { errors } from '@garage/core/api/errors';
import { providerErrors } from '@garage/core/providers/contracts';
import {
  MAX_CATALOG_ITEMS,
  type CatalogItem,
  type ListingFields,
  type ProviderPage,
  type ProviderSummary,
} from '@garage/core/providers/listing';
import { searchText } from '@garage/core/providers/searchText';
import type { Database, Transaction } from '../../platform/database.ts';
import { assertMember, membersOf } from './members.ts';
import { selectListed } from './queries.ts';

type Described = Pick<ProviderSummary, 'name' | 'nameKa' | 'address' | 'hours'>;

/** The columns that are not stored as they are given. */
export const derivedColumns = (
  { name, nameKa, address, hours }: Described,
  otherNames: string[] = [],
): { hours: string | null; search: string } => ({
  hours: hours && JSON.stringify(hours),
  search: [...new Set(searchText([name, nameKa, ...otherNames, address].join(' ')).split(' '))].join(' '),
});

/** Makes changes to a listing take turns, until the transaction ends. Throws `not_found` unless it is listed. */
export async function lockListing(trx: Transaction, providerId: string): Promise<void> {
  await trx
    .selectFrom('providers')
    .select('id')
    .where('id', '=', providerId)
    .where('isListed', '=', true)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => errors.not_found());
}

const catalogOf = (db: Database, providerId: string): Promise<CatalogItem[]> =>
  db
    .selectFrom('catalogItems')
    .select(['id', 'name', 'priceFromMinor', 'currency', 'durationMin'])
    .where('providerId', '=', providerId)
    .orderBy('name')
    .orderBy('id')
    .execute();

export async function pageOf(db: Database, userId: string, providerId: string): Promise<ProviderPage> {
  const provider = await selectListed(db)
    .select(['bays', 'slotStepMin'])
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow(() => errors.not_found());
  const members = await membersOf(db, providerId);
  const catalog = await catalogOf(db, providerId);
  return { ...provider, catalog, isClaimed: members.length > 0, isMine: members.includes(userId) };
}

export const listingsRunBy = (db: Database, userId: string): Promise<ProviderSummary[]> =>
  selectListed(db)
    .where('id', 'in', db.selectFrom('providerMembers').select('providerId').where('userId', '=', userId))
    .orderBy('name')
    .execute();

/** The brand and further names that an import gave a listing. Only `search` holds them, and no form shows them. */
async function otherNamesOf(db: Database, providerId: string): Promise<string[]> {
  const listing = await db.selectFrom('providers').selectAll().where('id', '=', providerId).executeTakeFirstOrThrow();
  const ownWords = derivedColumns(listing).search.split(' ');
  return listing.search.split(' ').filter((word) => !ownWords.includes(word));
}

export async function editListing(
  db: Database,
  userId: string,
  providerId: string,
  fields: ListingFields,
): Promise<void> {
  await assertMember(db, userId, providerId);
  await db
    .updateTable('providers')
    .set({ ...fields, ...derivedColumns(fields, await otherNamesOf(db, providerId)) })
    .where('id', '=', providerId)
    .execute();
}

export const putInCatalog = (db: Database, userId: string, providerId: string, item: CatalogItem): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await assertMember(trx, userId, providerId);
    await lockListing(trx, providerId);
    await trx
      .insertInto('catalogItems')
      .values({ ...item, providerId })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(item).where('catalogItems.providerId', '=', providerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => errors.not_found());
    if ((await catalogOf(trx, providerId)).length > MAX_CATALOG_ITEMS) throw providerErrors.catalog_full();
  });

export async function takeFromCatalog(db: Database, userId: string, providerId: string, itemId: string): Promise<void> {
  await assertMember(db, userId, providerId);
  await db.deleteFrom('catalogItems').where('id', '=', itemId).where('providerId', '=', providerId).execute();
}

/** For a place that has closed. Its row stays, for drivers' past visits and so that no import brings it back. */
export const removeListing = (db: Database, providerId: string): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable('providers')
      .set({ isListed: false })
      .where('id', '=', providerId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error('No listing has that id.'));
    // Claims first: this waits for one that is being approved, whose member then counts.
    await trx.deleteFrom('listingClaims').where('providerId', '=', providerId).execute();
    if ((await membersOf(trx, providerId)).length > 0) throw new Error('That listing has members. Revoke them first.');
  });
