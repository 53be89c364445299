import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  CHILD_TABLES,
  perChildTable,
  TABLES,
  vehicleIdOf,
  type FuelLog,
  type Table,
  type VehicleRecords,
} from '@garage/core/garage/tables';
import { compareDays } from '@garage/core/measures/days';
import { toAttentionItem, type AttentionItem } from './attention';
import type { Garage, GarageRows, TrackedRow } from './schema';

/** The garage as screens see it. A vehicle's entry, and each list in it, stays the same object until it changes. */
export interface GarageContents {
  vehicles: VehicleRecords[];
  attention: AttentionItem[];
  /** Edits, deletes and files that exist only on this device. */
  unsent: number;
  hasSynced: boolean;
}

const WATCHED = [...TABLES, 'deletions', 'uploads', 'outbox', 'attention', 'syncState'] as const;
type Mirror = { [Name in keyof GarageRows]: Map<string, GarageRows[Name]> };

// The rules sort a vehicle's records after every change, which costs little when they are nearly in order already.
const inDrivingOrder = (a: Partial<FuelLog>, b: Partial<FuelLog>): number =>
  compareDays(a.date ?? '', b.date ?? '') || (a.odometerKm ?? 0) - (b.odometerKm ?? 0);

/** Reads the garage once and then follows its changes, so that opening a screen waits for nothing. */
export async function observeGarage({ db }: Garage): Promise<{ contents: StoreApi<GarageContents>; stop: () => void }> {
  const mirror = Object.fromEntries(WATCHED.map((name) => [name, new Map()])) as Mirror;
  const contents = createStore<GarageContents>(() => ({ vehicles: [], attention: [], unsent: 0, hasSynced: false }));

  function take<Name extends keyof GarageRows>(
    name: Name,
    stored: GarageRows[Name][],
    removed: GarageRows[Name][] = [],
  ): void {
    for (const row of stored) mirror[name].set(row.id, row);
    for (const row of removed) mirror[name].delete(row.id);
  }

  function publish(changed: readonly (keyof GarageRows)[]): void {
    const tables = changed.includes('deletions') ? TABLES : TABLES.filter((table) => changed.includes(table));
    contents.setState((before) => ({
      vehicles: tables.length > 0 ? regroup(mirror, tables, before.vehicles) : before.vehicles,
      attention: changed.includes('attention') ? [...mirror.attention.values()].map(toAttentionItem) : before.attention,
      unsent: countUnsent(mirror),
      hasSynced: [...mirror.syncState.values()].some(({ cursor }) => cursor > 0),
    }));
  }

  await Promise.all(WATCHED.map(async (name) => take(name, (await db.all(name)).sort(inDrivingOrder))));
  publish(WATCHED);
  const subscriptions = WATCHED.map((name) =>
    db.observe(name, (stored, removed) => {
      take(name, stored, removed);
      publish([name]);
    }),
  );
  return { contents, stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}

function countUnsent(mirror: Mirror): number {
  let count = mirror.deletions.size + mirror.uploads.size;
  for (const table of TABLES) for (const row of mirror[table].values()) if (row._status !== 'synced') count += 1;
  // A frozen batch of deletes is the only trace of them.
  return count || mirror.outbox.size;
}

function regroup(mirror: Mirror, changed: Table[], before: VehicleRecords[]): VehicleRecords[] {
  const visible = (table: Table): TrackedRow[] =>
    [...mirror[table].values()].filter(({ id }) => !mirror.deletions.has(id));
  const addedOrder = ({ receivedAt, id }: TrackedRow): string => `${receivedAt ?? 'unsent'}${id}`;
  const regrouped = new Map<Table, Map<string, TrackedRow[]>>();

  return visible('vehicles')
    .sort((a, b) => (addedOrder(a) < addedOrder(b) ? -1 : 1))
    .map((vehicle) => {
      const old = before.find((records) => records.vehicle.id === vehicle.id);
      const lists = perChildTable((table): object[] => {
        if (old && !changed.includes(table)) return old[table];
        if (!regrouped.has(table)) regrouped.set(table, byVehicle(table, visible(table)));
        const rows = regrouped.get(table)?.get(vehicle.id) ?? [];
        return old && isSameList(rows, old[table]) ? old[table] : rows;
      });
      const isUnchanged =
        old && Object.is(old.vehicle, vehicle) && CHILD_TABLES.every((table) => old[table] === lists[table]);
      return isUnchanged ? old : ({ vehicle, ...lists } as unknown as VehicleRecords);
    });
}

function byVehicle(table: Table, rows: TrackedRow[]): Map<string, TrackedRow[]> {
  const groups = new Map<string, TrackedRow[]>();
  for (const row of rows) {
    const group = groups.get(vehicleIdOf(table, row));
    if (group) group.push(row);
    else groups.set(vehicleIdOf(table, row), [row]);
  }
  return groups;
}

const isSameList = (a: object[], b: object[]): boolean =>
  a.length === b.length && a.every((row, index) => row === b[index]);
