import { sql, type SelectQueryBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import type { Position } from '@garage/core/measures/geo';
import {
  PROVIDER_KINDS,
  type NearbyProvider,
  type ProviderKind,
  type ProviderSummary,
} from '@garage/core/providers/listing';
import { searchText } from '@garage/core/providers/searchText';
import type { Database, Tables } from '../../platform/database.ts';
import { metresFrom, nearestTo } from '../../platform/nearby.ts';

// Without `offset 0` the planner may read both tables whole, as it takes no account of the outer limit.
const isBookable = sql<boolean>`(
  providers.hours is not null
  and exists (select from provider_members where provider_id = providers.id offset 0)
  and exists (select from catalog_items where provider_id = providers.id offset 0)
)`;

/** Removed listings too, for the visits that name them. */
export const selectSummaries = (db: Database): SelectQueryBuilder<Tables, 'providers', ProviderSummary> =>
  db
    .selectFrom('providers')
    .select(['id', 'source', 'kind', 'name', 'nameKa', 'address', 'phone', 'lat', 'lng', 'hours'])
    .select(['rating', 'ratingCount', isBookable.as('isBookable')]);

export const selectListed = (db: Database): SelectQueryBuilder<Tables, 'providers', ProviderSummary> =>
  selectSummaries(db).where('isListed', '=', true);

export const selectNearest = (db: Database, from: Position): SelectQueryBuilder<Tables, 'providers', NearbyProvider> =>
  selectListed(db).select(metresFrom(from).as('distanceM')).orderBy(nearestTo(from));

export const summaryOf = (db: Database, providerId: string): Promise<ProviderSummary> =>
  selectSummaries(db)
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow(() => errors.not_found());

export async function nearestProviders(
  db: Database,
  from: Position,
  kinds: readonly ProviderKind[],
  limit: number,
  words: string[] = [],
): Promise<NearbyProvider[]> {
  const nearest = selectNearest(db, from)
    .where((eb) => eb.and(words.map((word) => eb('search', 'like', `%${word}%`))))
    .limit(limit);
  // Each kind has an index of its own.
  const ofEachKind = await Promise.all(kinds.map((kind) => nearest.where('kind', '=', kind).execute()));
  return ofEachKind
    .flat()
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, limit);
}

/** The nearest providers whose names or address hold every word that was typed, in any alphabet. */
export async function searchProviders(
  db: Database,
  from: Position,
  typed: string,
  limit: number,
  kinds: readonly ProviderKind[] = PROVIDER_KINDS,
): Promise<NearbyProvider[]> {
  const words = searchText(typed);
  return words === '' ? [] : nearestProviders(db, from, kinds, limit, words.split(' '));
}
