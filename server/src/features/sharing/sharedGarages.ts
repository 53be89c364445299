import { sql } from 'kysely';
import type { SharedGarage } from '@garage/core/sharing/contracts';
import type { Database } from '../../platform/database.ts';
import { anyOf } from '../../platform/reading.ts';
import { personIn } from '../people/persons.ts';

// What `odometerOf` gives, without taking thousands of records out of the database for one figure.
const highestReading = sql<number | null>`greatest(
  typed_odometer_km,
  (select max(odometer_km) from fuel_logs where vehicle_id = vehicles.id),
  (select max(odometer_km) from service_records where vehicle_id = vehicles.id))`;

export async function garagesSharedWith(db: Database, viewerId: string): Promise<SharedGarage[]> {
  const shares = await db
    .selectFrom('garageShares')
    .select(['id as shareId', personIn('garageShares.ownerId').as('owner')])
    .where('viewerId', '=', viewerId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
  if (shares.length === 0) return [];

  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'ownerId', 'make', 'model', 'year', 'plate', 'photoId', 'distanceUnit'])
    .select(highestReading.as('odometerKm'))
    .where('ownerId', '=', anyOf(shares.map(({ owner }) => owner.id)))
    .orderBy('receivedAt')
    .orderBy('id')
    .execute();
  const byOwner = Map.groupBy(vehicles, ({ ownerId }) => ownerId);
  return shares.map((share) => ({ ...share, vehicles: byOwner.get(share.owner.id) ?? [] }));
}
