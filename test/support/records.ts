import { withoutRecords, type VehicleRecords } from '@garage/core/garage/tables';
import { newRecord } from '../../dev/records.ts';

export function row(table, fields = {}) {
  const change = newRecord(table, fields);
  return { id: change.id, receivedAt: null, editedAt: null, origin: null, ...change.fields };
}

/** A vehicle with records, in memory, for tests of the rules. */
export function vehicleWith(children = {}, fields = {}): VehicleRecords {
  const vehicle = row('vehicles', fields);
  const lists = Object.entries(children).map(([table, list]) => [
    table,
    list.map((child) => row(table, { vehicleId: vehicle.id, ...child })),
  ]);
  return { ...withoutRecords(vehicle), ...Object.fromEntries(lists) };
}
