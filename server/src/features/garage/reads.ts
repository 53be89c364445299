import { errors } from '@garage/core/api/errors';
import {
  CHILD_TABLES,
  withoutRecords,
  type AnyRow,
  type Table,
  type Vehicle,
  type VehicleRecords,
} from '@garage/core/garage/tables';
import type { Database } from '../../platform/database.ts';
import { anyOf } from '../../platform/reading.ts';
import { rowColumns, synced } from './tables.ts';

/** Those of the rows that exist and belong to the owner. */
export async function ownedRows(db: Database, ownerId: string, table: Table, ids: string[]): Promise<AnyRow[]> {
  if (ids.length === 0) return [];
  const query = synced(db).selectFrom(table).select(rowColumns(table));
  return query.where('ownerId', '=', ownerId).where('id', '=', anyOf(ids)).$castTo<AnyRow>().execute();
}

/** Throws `not_found` unless the vehicle is the owner's. */
export async function ownedVehicle(db: Database, ownerId: string, vehicleId: string): Promise<Vehicle> {
  const [vehicle] = await ownedRows(db, ownerId, 'vehicles', [vehicleId]);
  if (!vehicle) throw errors.not_found();
  return vehicle as Vehicle;
}

export const vehiclesOf = (db: Database, ownerId: string): Promise<Vehicle[]> =>
  synced(db)
    .selectFrom('vehicles')
    .select(rowColumns('vehicles'))
    .where('ownerId', '=', ownerId)
    .orderBy('receivedAt')
    .orderBy('id')
    .$castTo<Vehicle>()
    .execute();

/** The caller has checked who may see the vehicle. */
export async function recordsOf(db: Database, vehicle: Vehicle): Promise<VehicleRecords> {
  const records = withoutRecords(vehicle);
  for (const table of CHILD_TABLES) {
    const rows = await synced(db)
      .selectFrom(table)
      .select(rowColumns(table))
      .where('vehicleId', '=', vehicle.id)
      .execute();
    Object.assign(records, { [table]: rows });
  }
  return records;
}
